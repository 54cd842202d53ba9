const createTrack = kind => {
  const track = { kind, enabled: true, readyState: 'live' };
  return Object.assign(track, { stop: jest.fn(() => void (track.readyState = 'ended')) });
};

export const createStream = ({ video }) => {
  const tracks = (video ? ['audio', 'video'] : ['audio']).map(createTrack);
  return {
    getTracks: () => tracks,
    getAudioTracks: () => tracks.slice(0, 1),
    getVideoTracks: () => tracks.slice(1),
  };
};

/** Connects to nothing: a test raises its events with `emit(type, event)`. */
const createPeerConnection = () => {
  const events = new EventTarget();
  const connection = {
    connectionState: 'new',
    signalingState: 'stable',
    emit: (type, fields) => {
      const event = Object.assign(new Event(type), fields);
      connection[`on${type}`]?.(event);
      events.dispatchEvent(event);
    },
    addEventListener: (type, listener) => events.addEventListener(type, listener),
    removeEventListener: (type, listener) => events.removeEventListener(type, listener),
    addTrack: jest.fn(),
    addTransceiver: jest.fn(),
    addIceCandidate: jest.fn(async () => {}),
    createOffer: jest.fn(async () => ({ type: 'offer', sdp: '' })),
    createAnswer: jest.fn(async () => ({ type: 'answer', sdp: '' })),
    setLocalDescription: jest.fn(async value => void (connection.localDescription = value)),
    setRemoteDescription: jest.fn(async value => void (connection.remoteDescription = value)),
    restartIce: jest.fn(),
    close: jest.fn(() => void (connection.connectionState = 'closed')),
  };
  return connection;
};

export const createCalls = () => ({
  createConnection: jest.fn(createPeerConnection),
  openMedia: jest.fn(async wanted => ({ status: 'ready', stream: createStream(wanted) })),
  releaseMedia: jest.fn(stream => stream.getTracks().forEach(track => track.stop())),
  flipCamera: jest.fn(async () => true),
  startAudio: jest.fn(),
  setSpeaker: jest.fn(),
  stopAudio: jest.fn(),
});

import { madeUpDevice } from './madeUpDevice.js';

export const stopTracks = stream => stream.getTracks().forEach(track => track.stop());

/** Gives `{stream}`, or the status that says why there is none. */
export const openDevice = (constraints, deniedStatus) =>
  Promise.resolve()
    .then(() => navigator.mediaDevices.getUserMedia(constraints))
    .catch(error =>
      error.name === 'NotFoundError' ? madeUpDevice(constraints) : Promise.reject(error)
    )
    .then(
      stream => ({ status: 'ready', stream }),
      error => ({ status: error.name === 'NotAllowedError' ? deniedStatus : 'unavailable' })
    );

// One request for both would not say which of the two was refused.
const openMedia = async ({ video }) => {
  const microphone = await openDevice({ audio: true }, 'microphone_denied');
  if (!video || !microphone.stream) return microphone;

  const camera = await openDevice({ video: { facingMode: 'user' } }, 'camera_denied');
  if (camera.stream) camera.stream.addTrack(microphone.stream.getAudioTracks()[0]);
  else stopTracks(microphone.stream);
  return camera;
};

const leaveToBrowser = () => {};

export const calls = {
  createConnection: config => new RTCPeerConnection(config),
  openMedia,
  releaseMedia: stopTracks,
  flipCamera: async stream => stream.getVideoTracks().length > 0,
  startAudio: leaveToBrowser,
  setSpeaker: leaveToBrowser,
  stopAudio: leaveToBrowser,
};

import { SECOND } from '../../../../rules/time';

// A short loss of packets mends itself.
const MENDING_TIME = 3 * SECOND;

/**
 * One RTCPeerConnection to the other side. It is never renegotiated: after `onLost` a new link takes
 * its place. Only one side `makesOffer`, so offers cannot cross.
 */
export const linkToPeer = ({ calls, iceServers, stream, makesOffer, send, onChange, onLost }) => {
  const connection = calls.createConnection({ iceServers, bundlePolicy: 'max-bundle' });
  let isClosed = false;
  let work = Promise.resolve();
  let mending;

  const unlessClosed = step => value => isClosed || step(value);
  const inTurn = step => (work = work.then(unlessClosed(step)).catch(unlessClosed(onLost)));
  const on = (type, listener) => connection.addEventListener(type, unlessClosed(listener));

  // Sent first, so that it is ahead of the candidates that setting it starts to gather.
  const describe = description => {
    send({ description });
    return connection.setLocalDescription(description);
  };

  const link = {
    isUp: false,
    stream: null,
    receive: ({ description, candidate }) =>
      inTurn(async () => {
        if (candidate) await connection.addIceCandidate(candidate);
        if (description) await connection.setRemoteDescription(description);
        if (description?.type === 'offer') await describe(await connection.createAnswer());
      }),
    close: () => {
      isClosed = true;
      clearTimeout(mending);
      connection.close();
    },
  };

  on('icecandidate', ({ candidate }) => candidate && send({ candidate }));
  on('track', ({ streams }) => {
    [link.stream] = streams;
    onChange();
  });
  on('connectionstatechange', () => {
    const state = connection.connectionState;
    clearTimeout(mending);
    if (['disconnected', 'failed'].includes(state)) mending = setTimeout(onLost, MENDING_TIME);
    link.isUp = state === 'connected';
    onChange();
  });

  stream.getTracks().forEach(track => connection.addTrack(track, stream));
  if (makesOffer) {
    // With no camera of its own, this side can still see the other.
    if (stream.getVideoTracks().length === 0) {
      connection.addTransceiver('video', { direction: 'recvonly' });
    }
    inTurn(async () => describe(await connection.createOffer()));
  }
  return link;
};

import { SECOND } from '../../../../rules/time';
import { enterRoom } from './enterRoom';

// With a wrong relay credential WebRTC never gives up, so the app must.
export const CONNECT_TIMEOUT = 30 * SECOND;

export const firstState = video => ({
  room: { phase: 'starting' },
  switches: { isMicOn: true, isCameraOn: video },
  isSpeakerOn: video,
  isFrontCamera: true,
});

/**
 * One attempt at a call, from asking for the camera until `stop()`. `onChange` gets its state, and
 * `onEnd` the `{ reason, problem?, seconds? }` of any other way out, once everything is released.
 */
export const startCall = ({ services, video, onChange, onEnd, ...joining }) => {
  const { calls } = services;
  let state = firstState(video);
  let isStopped = false;
  let presence = null;
  let deadline = null;

  const update = changes => {
    state = { ...state, ...changes };
    if (!isStopped) onChange(state);
  };

  const stop = () => {
    if (isStopped) return;
    isStopped = true;
    clearTimeout(deadline);
    presence?.leave();
    if (state.stream) {
      calls.releaseMedia(state.stream);
      calls.stopAudio();
    }
  };

  const end = (reason, problem) => {
    const { connectedAt } = state;
    stop();
    onEnd({
      reason,
      problem,
      seconds: connectedAt && Math.ceil((Date.now() - connectedAt) / SECOND),
    });
  };

  const onRoomChange = room => {
    if (room.phase !== state.room.phase) {
      clearTimeout(deadline);
      if (room.phase === 'connecting') deadline = setTimeout(() => end('failed'), CONNECT_TIMEOUT);
    }
    const isFirstWord = room.phase === 'connected' && !state.connectedAt;
    update({ room, ...(isFirstWord && { connectedAt: Date.now() }) });
  };

  const setSwitches = changes => {
    const switches = { ...state.switches, ...changes };
    state.stream?.getAudioTracks().forEach(track => (track.enabled = switches.isMicOn));
    state.stream?.getVideoTracks().forEach(track => (track.enabled = switches.isCameraOn));
    presence?.showSwitches(switches);
    update({ switches });
  };

  calls.openMedia({ video }).then(({ status, stream }) => {
    // The user may have left while the phone was still asking for permission.
    if (isStopped) return stream && calls.releaseMedia(stream);
    if (!stream) return end(status);

    update({ stream });
    calls.startAudio({ video });
    presence = enterRoom({ ...joining, services, stream, onChange: onRoomChange, onEnd: end });
    setSwitches();
  });

  return {
    stop,
    hangUp: () => end('hung_up'),
    setSwitches,
    setSpeaker: isSpeakerOn => {
      calls.setSpeaker(isSpeakerOn);
      update({ isSpeakerOn });
    },
    flipCamera: async () => {
      if (await calls.flipCamera(state.stream)) update({ isFrontCamera: !state.isFrontCamera });
    },
  };
};

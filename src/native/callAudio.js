import InCallManager from 'react-native-incall-manager';

export const callAudio = {
  startAudio: ({ video }) => InCallManager.start({ media: video ? 'video' : 'audio' }),
  setSpeaker: isOn => InCallManager.setForceSpeakerphoneOn(isOn),
  stopAudio: () => InCallManager.stop(),
};

import { View } from 'react-native';
import { RTCView } from 'react-native-webrtc';

/** Pictures only: a phone plays the other side's sound by itself, and never its own. */
export const Video = ({ stream, mirror, onTop, style }) => {
  if (!stream) return <View style={style} />;

  return (
    <RTCView
      // The native view looks for its track once, and video can arrive after audio.
      key={stream.getVideoTracks()[0]?.id}
      streamURL={stream.toURL()}
      objectFit="cover"
      mirror={mirror}
      zOrder={onTop ? 1 : 0}
      style={style}
    />
  );
};

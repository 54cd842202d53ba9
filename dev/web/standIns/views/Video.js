import { useEffect, useRef } from 'react';
import { View } from 'react-native';

export const Video = ({ stream, mirror, muted, style }) => {
  const video = useRef(null);

  useEffect(() => {
    video.current.srcObject = stream ?? null;
  }, [stream]);

  return (
    <View style={style}>
      <video
        ref={video}
        className={mirror ? 'stand-in-fill mirrored' : 'stand-in-fill'}
        autoPlay
        playsInline
        muted={muted}
      />
    </View>
  );
};

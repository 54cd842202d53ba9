import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import { openDevice, stopTracks } from '../calls.js';
import { describeFile } from '../pickers.js';

const captureFrame = async video => {
  if (video.videoWidth === 0) return null;

  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d').drawImage(video, 0, 0);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return describeFile(new File([blob], 'photo.jpg', { type: blob.type }));
};

export const Camera = ({ ref, onStatus, label, style }) => {
  const video = useRef(null);
  const report = useEffectEvent(onStatus);

  useImperativeHandle(ref, () => ({ capture: () => captureFrame(video.current) }), []);

  useEffect(() => {
    let isMounted = true;
    const opening = openDevice({ video: { facingMode: 'environment' } }, 'denied');
    opening.then(({ status, stream }) => {
      if (!isMounted) return;
      if (stream) video.current.srcObject = stream;
      else report(status);
    });

    return () => {
      isMounted = false;
      opening.then(({ stream }) => stream && stopTracks(stream));
    };
  }, []);

  return (
    <View role="img" aria-label={label} style={style}>
      <video
        ref={video}
        className="stand-in-fill"
        autoPlay
        playsInline
        muted
        onLoadedData={() => onStatus('ready')}
      />
    </View>
  );
};

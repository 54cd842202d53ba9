import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

const JPEG_START = [0xff, 0xd8, 0xff, 0xe0];

/** A test finds it by its name as test id, then reads its props or fires its events. */
const plainView = name => props => <View testID={name} aria-label={props.label} {...props} />;

export const createViews = files => {
  const Camera = ({ ref, ...props }) => {
    const reportReady = useEffectEvent(() => props.onStatus('ready'));
    useEffect(() => void reportReady(), []);
    useImperativeHandle(ref, () => ({
      capture: async () => files.addPicked('photo.jpg', JPEG_START),
    }));
    return <View testID="Camera" aria-label={props.label} {...props} />;
  };

  return {
    Camera,
    Map: plainView('Map'),
    Pdf: plainView('Pdf'),
    Video: plainView('Video'),
    DatePicker: plainView('DatePicker'),
  };
};

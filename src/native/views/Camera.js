import { useEffect, useEffectEvent, useImperativeHandle, useSyncExternalStore } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import {
  Camera as Viewfinder,
  useCameraPermission,
  usePhotoOutput,
} from 'react-native-vision-camera';

import { toUri } from '../fileUris.js';

const watchAppState = onChange => {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
};

const capture = async (output, scratch) => {
  try {
    const { filePath } = await output.capturePhotoToFile({}, {});
    return await scratch.adopt({ uri: toUri(filePath), name: 'photo.jpg' });
  } catch {
    return null;
  }
};

export const Camera = ({ scratch, ref, onStatus, label, style }) => {
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  const appState = useSyncExternalStore(watchAppState, () => AppState.currentState);
  const output = usePhotoOutput({ containerFormat: 'jpeg' });
  const report = useEffectEvent(onStatus);

  useImperativeHandle(ref, () => ({ capture: () => capture(output, scratch) }), [output, scratch]);

  useEffect(() => {
    if (hasPermission) return;
    // Even a request that shows nothing pauses an Android app, which closes the app lock again.
    if (!canRequestPermission) report('denied');
    else
      requestPermission().then(
        isGranted => isGranted || report('denied'),
        () => report('unavailable')
      );
  }, [hasPermission, canRequestPermission, requestPermission]);

  return (
    <View accessible role="img" aria-label={label} style={style}>
      {hasPermission && (
        <Viewfinder
          device="back"
          outputs={[output]}
          isActive={appState !== 'background'}
          enableNativeTapToFocusGesture
          enableNativeZoomGesture
          onStarted={() => onStatus('ready')}
          onError={() => onStatus('unavailable')}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { colors, readableColumn } from '../globalStyles';
import { Button } from './Button';
import { DarkScreen } from './DarkScreen';
import { Inline, Stack } from './Layout';
import { Leaf } from './Leaf';
import { Tap } from './Tap';
import { Meta, Text } from './Text';

const NoCamera = ({ status, onOpenSettings }) => {
  const { t } = useTranslation('records');
  return (
    <Stack
      gap="large"
      padding="huge"
      align="center"
      justify="center"
      style={[StyleSheet.absoluteFill, styles.cover]}
    >
      <Leaf icon="camera" size={88} />
      <Text role="alert" variant="bodyLarge" color="surface" align="center">
        {t(`capture.${status}`)}
      </Text>
      {status === 'denied' && (
        <Button kind="filled" label={t('common:openSettings')} onPress={onOpenSettings} />
      )}
    </Stack>
  );
};

/** Photographs a paper, with a look and a retake. `onDone` gets the photo, or nothing. */
export const CaptureScreen = ({ Camera, onDone, onOpenSettings }) => {
  const { t } = useTranslation('records', { keyPrefix: 'capture' });
  const camera = useRef(null);
  const [status, setStatus] = useState('starting');
  const [shot, setShot] = useState({ step: 'aim' });
  const { step, photo } = shot;
  const hasCamera = ['starting', 'ready'].includes(status);

  const shoot = async () => {
    setShot({ step: 'hold' });
    const taken = await camera.current.capture();
    setShot({ step: taken ? 'check' : 'failed', photo: taken });
  };

  return (
    <DarkScreen title={t('title')} onClose={onDone}>
      <View style={styles.finder}>
        <Camera ref={camera} label={t('viewfinder')} onStatus={setStatus} style={styles.finder} />
        {photo && (
          <Image
            alt={t('photo')}
            aria-label={t('photo')}
            source={{ uri: photo.uri }}
            resizeMode="contain"
            style={[StyleSheet.absoluteFill, styles.cover]}
          />
        )}
        {!hasCamera && <NoCamera status={status} onOpenSettings={onOpenSettings} />}
      </View>
      {hasCamera && (
        <Stack gap="medium" padding="large" style={readableColumn}>
          <Meta color="onNight" align="center" aria-live="polite">
            {t(step)}
          </Meta>
          <Inline gap="medium" justify="center">
            {photo ? (
              <>
                <Button
                  grow
                  kind="onDark"
                  icon="retry"
                  label={t('retake')}
                  onPress={() => setShot({ step: 'aim' })}
                />
                <Button
                  grow
                  kind="filled"
                  icon="check"
                  label={t('use')}
                  onPress={() => onDone(photo)}
                />
              </>
            ) : (
              <Tap
                aria-label={t('shutter')}
                disabled={status !== 'ready' || step === 'hold'}
                pressedFill="primary"
                onPress={shoot}
                style={styles.shutter}
              >
                <View style={styles.shutterFace} />
              </Tap>
            )}
          </Inline>
        </Stack>
      )}
    </DarkScreen>
  );
};

const styles = StyleSheet.create({
  finder: { flex: 1 },
  cover: { backgroundColor: colors.night },
  shutter: { padding: 4, borderWidth: 4, borderColor: colors.surface, borderRadius: 38 },
  shutterFace: { width: 60, height: 60, borderRadius: 30, backgroundColor: colors.surface },
});

import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Image, StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '../globalStyles';
import { Callout } from './Callout';
import { createZoom } from './createZoom';
import { IconButton } from './IconButton';
import { Inline, Stack } from './Layout';

const ZOOM_STEP = 1.6;
// Android decodes a picture only as large as its view, which would blur when zoomed.
const ZOOMED_DETAIL = 3;

const Zoomable = ({ children }) => {
  const { t } = useTranslation('records', { keyPrefix: 'viewer' });
  const [{ handlers, transform, zoomBy }] = useState(createZoom);
  return (
    <View style={styles.fill}>
      <View style={styles.fill} {...handlers}>
        <Animated.View style={[styles.fill, { transform }]}>{children}</Animated.View>
      </View>
      <Inline gap="tiny" style={styles.controls}>
        <IconButton icon="zoomOut" label={t('zoomOut')} onPress={() => zoomBy(1 / ZOOM_STEP)} />
        <IconButton icon="zoomIn" label={t('zoomIn')} onPress={() => zoomBy(ZOOM_STEP)} />
      </Inline>
    </View>
  );
};

/** A picture or, through the platform's `Pdf` view, a PDF, filling its parent. */
export const FileViewer = ({ file: { uri, mime }, label, Pdf, isZoomable }) => {
  const { t } = useTranslation('records');
  const [isDamaged, setIsDamaged] = useState(false);
  const onError = useCallback(() => setIsDamaged(true), []);

  if (isDamaged) {
    return (
      <Stack grow justify="center" padding="large">
        <Callout role="alert" tone="warn" icon="warning" text={t('viewer.damaged')} />
      </Stack>
    );
  }
  if (mime === 'application/pdf')
    return <Pdf uri={uri} label={label} onError={onError} style={styles.fill} />;

  const picture = (
    <Image
      alt={label}
      aria-label={label}
      role="img"
      source={{ uri }}
      resizeMode="contain"
      resizeMethod="resize"
      resizeMultiplier={isZoomable ? ZOOMED_DETAIL : 1}
      onError={onError}
      style={styles.fill}
    />
  );
  return isZoomable ? <Zoomable>{picture}</Zoomable> : picture;
};

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  controls: {
    ...shadows.raised,
    position: 'absolute',
    right: spacing.large,
    bottom: spacing.large,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
  },
});

import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../globalStyles';
import { Button } from './Button';
import { ConnectionContext } from './frameContexts';
import { Icon } from './Icon';
import { Inline, Stack } from './Layout';
import { Meta, Text } from './Text';

export const OfflineBar = () => {
  const { t } = useTranslation();
  const { isOnline, onRetry } = use(ConnectionContext);
  if (isOnline) return null;

  return (
    <Inline role="alert" gap="medium" style={styles.bar}>
      <Icon name="offline" color="surface" />
      <Stack grow>
        <Text variant="button" color="surface">
          {t('connection.offline')}
        </Text>
        <Meta color="onNight">{t('connection.offlineHint')}</Meta>
      </Stack>
      <Button kind="onDark" label={t('retry')} onPress={onRetry} />
    </Inline>
  );
};

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
    backgroundColor: colors.ink,
  },
});

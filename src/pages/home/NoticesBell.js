import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SECOND } from '../../../rules/time';
import { useNoticesInfiniteQuery } from '../../api/notices';
import { colors, spacing } from '../../globalStyles';
import { usePolling } from '../../hooks/usePolling';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { IconButton } from '../../widgets/IconButton';
import { Text } from '../../widgets/Text';

export const NoticesBell = ({ onPress }) => {
  const { t } = useTranslation('notices');
  const query = useNoticesInfiniteQuery(undefined, usePolling(30 * SECOND));
  useRefreshOnReturn(query);
  const count = query.data?.pages[0].unreadCount ?? 0;

  return (
    <IconButton
      icon="notices"
      label={count > 0 ? t('unread', { count }) : t('title')}
      onPress={onPress}
    >
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="caption" bold color="surface" allowFontScaling={false}>
            {count > 9 ? '9+' : count}
          </Text>
        </View>
      )}
    </IconButton>
  );
};

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: spacing.tiny,
    right: 2,
    alignItems: 'center',
    minWidth: 18,
    paddingHorizontal: spacing.tiny,
    borderRadius: 9,
    backgroundColor: colors.primary,
  },
});

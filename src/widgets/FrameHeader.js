import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../globalStyles';
import { ConnectionBadge } from './ConnectionBadge';
import { PlacementContext } from './frameContexts';
import { IconButton } from './IconButton';
import { Inline } from './Layout';
import { InitialsLeaf } from './Leaf';
import { Meta, Text, TextOr } from './Text';
import { useIsTablet } from './useIsTablet';

/** Back, title, sync status and any `actions`. A tablet adds the `subtitle` and who is signed in. */
export const FrameHeader = ({ title, subtitle, actions, isPlain }) => {
  const { t } = useTranslation();
  const { onBack, userName } = use(PlacementContext);
  const isTablet = useIsTablet();

  return (
    <Inline
      gap="tiny"
      style={[styles.header, onBack && styles.withBack, actions && styles.withActions]}
    >
      {onBack && <IconButton icon="back" label={t('back')} onPress={onBack} />}
      <Inline grow gap="medium" align="baseline">
        <TextOr variant="h2" role="heading" aria-level={1} numberOfLines={2}>
          {title}
        </TextOr>
        {isTablet && <Meta>{subtitle}</Meta>}
      </Inline>
      {!isPlain && <ConnectionBadge />}
      {isTablet && userName && (
        <Inline style={styles.user}>
          <InitialsLeaf name={userName} size={40} />
          <Text bold>{userName}</Text>
        </Inline>
      )}
      {actions}
    </Inline>
  );
};

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: spacing.large },
  withBack: { paddingLeft: spacing.tiny },
  user: { marginLeft: spacing.huge },
  withActions: { paddingRight: spacing.tiny },
});

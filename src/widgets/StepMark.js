import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '../globalStyles';
import { Icon } from './Icon';
import { Text } from './Text';

const LOOKS = {
  done: { fill: 'success', icon: 'check' },
  current: { fill: 'primary' },
  next: { fill: 'surface' },
  failed: { fill: 'danger', icon: 'close' },
};

/** A step's circle. `state` is done, current, next or failed. */
export const StepMark = ({ number, state }) => {
  const { t } = useTranslation();
  const { fill, icon } = LOOKS[state];
  const isNext = state === 'next';
  return (
    <View
      accessible
      role="img"
      aria-label={t(`steps.${state}`)}
      style={[styles.mark, isNext && styles.outlined, { backgroundColor: colors[fill] }]}
    >
      {icon ? (
        <Icon name={icon} size={16} color="surface" />
      ) : (
        <Text variant="meta" bold color={isNext ? 'muted' : 'surface'} allowFontScaling={false}>
          {number}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', width: 26, height: 26, borderRadius: 13 },
  outlined: { borderWidth: 1, borderColor: colors.outline },
});

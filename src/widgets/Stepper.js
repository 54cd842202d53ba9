import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii } from '../globalStyles';
import { IconButton } from './IconButton';
import { Inline } from './Layout';
import { Text } from './Text';

/** A small whole number. `name` tells a screen reader what is being counted. */
export const Stepper = ({ name, value, min = 0, max, disabled, onChange }) => {
  const { t } = useTranslation();
  const button = { color: 'primaryText', pressedFill: 'peach', style: styles.button };
  return (
    <Inline gap={null} style={styles.stepper}>
      <IconButton
        {...button}
        icon="subtract"
        label={t('fewer', { name })}
        disabled={disabled || value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="h3" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        {...button}
        icon="add"
        label={t('more', { name })}
        disabled={disabled || value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Inline>
  );
};

const styles = StyleSheet.create({
  stepper: {
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: radii.control,
    backgroundColor: colors.primarySoft,
  },
  button: { borderRadius: radii.control },
  value: { minWidth: 24 },
});

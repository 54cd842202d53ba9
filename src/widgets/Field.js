import { useLayoutEffect, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { colors, radii, spacing, TARGET } from '../globalStyles';
import { Labelled } from './Labelled';
import { TextOr } from './Text';
import { MAX_FONT_SCALE } from './useFontScale';

/**
 * Shows a keystroke before its owner hands it back as `value`. In a sheet on iOS that takes a second
 * render, and an input that is given its old text meanwhile loses the cursor's place.
 */
const useEcho = (value, onChange) => {
  const [echo, setEcho] = useState(null);
  useLayoutEffect(() => setEcho(null), [echo]);
  return {
    value: echo ?? value,
    onChangeText: text => {
      setEcho(text);
      onChange(text);
    },
  };
};

/** A text input. `leading` and `trailing` hold a prefix, a unit or a button; the rest is TextInput's. */
export const Field = ({
  label,
  isLabelHidden,
  error,
  hint,
  grow,
  leading,
  trailing,
  variant = 'bodyLarge',
  value,
  onChange,
  onBlur,
  ...input
}) => {
  const { fontFamily, fontSize } = useTheme().fonts[variant];
  const [isFocused, setIsFocused] = useState(false);
  const typing = useEcho(value, onChange);

  return (
    <Labelled label={isLabelHidden ? null : label} error={error} hint={hint} grow={grow}>
      <View style={[fieldStyles.box, isFocused && fieldStyles.focused, error && fieldStyles.wrong]}>
        <TextOr variant="bodyLarge" color="muted">
          {leading}
        </TextOr>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          // iOS keeps a field of several lines above the keyboard only if it does not scroll itself.
          scrollEnabled={false}
          {...typing}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[
            fieldStyles.input,
            { fontFamily, fontSize },
            input.multiline && fieldStyles.lines,
          ]}
          {...input}
        />
        <TextOr variant="bodyLarge" color="muted">
          {trailing}
        </TextOr>
      </View>
    </Labelled>
  );
};

export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: 52,
    paddingHorizontal: spacing.medium,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: { paddingHorizontal: spacing.medium - 1, borderWidth: 2, borderColor: colors.primary },
  wrong: { borderColor: colors.danger },
  input: {
    flex: 1,
    width: 0,
    minHeight: TARGET,
    padding: 0,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  lines: { minHeight: 84, paddingVertical: spacing.medium, textAlignVertical: 'top' },
});

import { Pressable, StyleSheet } from 'react-native';

import { colors, TARGET } from '../globalStyles';

/** Anything that can be pressed: large enough for a thumb, and it shows the press. */
export const Tap = ({ role = 'button', pressedFill = 'line', onPress, style, ...rest }) => (
  <Pressable
    role={role}
    onPress={() => onPress()}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && { backgroundColor: colors[pressedFill] },
    ]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET },
});

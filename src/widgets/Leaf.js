import { StyleSheet, View } from 'react-native';

import { colors, leafCorners, tones } from '../globalStyles';
import { useFormat } from '../localization/useFormat';
import { nameParts } from '../utilities/nameParts';
import { Icon } from './Icon';
import { Text } from './Text';

/** A leaf-shaped well, 40, 48 or 60 wide, for an `icon` or children. */
export const Leaf = ({ icon, size = 48, tone = 'primary', children }) => (
  <View
    aria-hidden
    style={[
      styles.leaf,
      leafCorners(size),
      { width: size, height: size, backgroundColor: colors[tones[tone].fill] },
    ]}
  >
    {icon && <Icon name={icon} size={size / 2} color={tones[tone].ink} />}
    {children}
  </View>
);

const initialsOf = name =>
  nameParts(name)
    .slice(0, 2)
    .map(([letter]) => letter)
    .join('')
    .toUpperCase();

export const InitialsLeaf = ({ name, size = 48, tone = 'info' }) => (
  <Leaf size={size} tone={tone}>
    <Text variant={size > 48 ? 'h2' : 'h4'} color={tones[tone].ink} allowFontScaling={false}>
      {initialsOf(name)}
    </Text>
  </Leaf>
);

export const DateLeaf = ({ when, tone = 'solid' }) => {
  const format = useFormat();
  const look = { color: tones[tone].ink, allowFontScaling: false };
  return (
    <Leaf size={60} tone={tone}>
      <Text variant="h2" {...look}>
        {format.dayOfMonth(when)}
      </Text>
      <Text variant="caption" bold {...look}>
        {format.month(when)}
      </Text>
    </Leaf>
  );
};

const styles = StyleSheet.create({
  leaf: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

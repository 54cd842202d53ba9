import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, leafCorners, spacing } from '../globalStyles';
import { Art } from '../widgets/Art';
import { Icon } from '../widgets/Icon';
import { Tap } from '../widgets/Tap';
import { Text } from '../widgets/Text';

const Tab = ({ icon, label, isCurrent, style, onPress }) => {
  const color = isCurrent ? 'primaryText' : 'muted';
  return (
    <Tap
      role="tab"
      aria-label={label}
      aria-selected={isCurrent}
      pressedFill="zebra"
      onPress={onPress}
      style={[styles.tab, style]}
    >
      <View style={[styles.well, isCurrent && styles.currentWell]}>
        <Icon name={icon} color={color} isFilled={isCurrent} />
      </View>
      <Text
        variant="caption"
        color={color}
        bold={isCurrent}
        align="center"
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Tap>
  );
};

/** The bar under a role's root screens or, with `isRail`, beside them. */
export const TabBar = ({ tabs, current, isRail, onPress }) => {
  const { top, bottom, left } = useSafeAreaInsets();
  const styleOf = index => (isRail ? index === tabs.length - 1 && styles.railFoot : styles.share);

  return (
    <View
      style={[
        isRail ? [styles.rail, { paddingTop: top, marginLeft: left }] : styles.bar,
        { paddingBottom: bottom },
      ]}
    >
      {isRail && <Art name="logo" width={40} style={styles.logo} />}
      <View role="tablist" style={isRail ? styles.railTabs : styles.barTabs}>
        {tabs.map(({ name, icon, label }, index) => (
          <Tab
            key={name}
            icon={icon}
            label={label}
            isCurrent={name === current}
            style={styleOf(index)}
            onPress={() => onPress(name)}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
  barTabs: { flexDirection: 'row' },
  share: { flex: 1 },
  rail: {
    width: 96,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  railTabs: { flex: 1, gap: spacing.medium, paddingVertical: spacing.large },
  railFoot: { marginTop: 'auto' },
  logo: { alignSelf: 'center', marginVertical: spacing.small },
  tab: { minHeight: 64, alignItems: 'center', justifyContent: 'center', gap: 2 },
  well: {
    ...leafCorners(30),
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
  },
  currentWell: { backgroundColor: colors.primarySoft },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../globalStyles';
import { SCREENS } from '../../screenNames';
import { cardStyles } from '../../widgets/Card';
import { Inline, Stack } from '../../widgets/Layout';
import { Leaf } from '../../widgets/Leaf';
import { Tap } from '../../widgets/Tap';
import { Meta, Text } from '../../widgets/Text';
import { useIsLargeText } from '../../widgets/useFontScale';
import { useIsOnline } from '../../widgets/useIsOnline';

const TILES = [
  { name: 'medicines', icon: 'medicine', screen: SCREENS.medicines, isOffer: true },
  { name: 'doctors', icon: 'doctor', screen: SCREENS.doctors, isOffer: true },
  { name: 'labs', icon: 'lab', screen: SCREENS.labTests, isOffer: true },
  { name: 'teleconsult', icon: 'video', screen: SCREENS.teleconsult },
  { name: 'records', icon: 'records', screen: SCREENS.records, worksOffline: true },
  { name: 'calculators', icon: 'calculator', screen: SCREENS.calculators, worksOffline: true },
];

/** Offline, a greyed tile still opens its screen, which says why it cannot do more. */
const Tile = ({ tile: { name, icon, isOffer, worksOffline }, onPress }) => {
  const { t } = useTranslation('home');
  const isOnline = useIsOnline();
  const flexBasis = useIsLargeText() ? '45%' : '30%';

  const isGreyed = !isOnline && !worksOffline;
  const isGoodNews = isOnline ? isOffer : worksOffline;
  const offlineLine = worksOffline ? 'worksOffline' : 'onlineOnly';

  return (
    <Tap
      pressedFill="primarySoft"
      onPress={onPress}
      style={[cardStyles.card, styles.tile, isGreyed && styles.greyed, { flexBasis }]}
    >
      <Leaf icon={icon} tone={isGreyed ? 'neutral' : 'primary'} />
      <Stack align="center">
        <Text variant="h4" align="center" color={isGreyed ? 'muted' : 'ink'}>
          {t(`tiles.${name}.title`)}
        </Text>
        <Meta align="center" bold={isGoodNews} color={isGoodNews ? 'success' : 'muted'}>
          {t(isOnline ? `tiles.${name}.line` : offlineLine)}
        </Meta>
      </Stack>
    </Tap>
  );
};

export const Tiles = ({ onOpen }) => (
  <Inline wrap align="stretch">
    {TILES.map(tile => (
      <Tile key={tile.name} tile={tile} onPress={() => onOpen(tile.screen)} />
    ))}
  </Inline>
);

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', gap: spacing.small, paddingVertical: spacing.medium },
  greyed: { backgroundColor: colors.bg },
});

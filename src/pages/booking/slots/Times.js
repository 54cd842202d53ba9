import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { indiaMinute } from '../../../../rules/time';
import { spacing } from '../../../globalStyles';
import { useFormat } from '../../../localization/useFormat';
import { Pick, PickGroup } from '../../../widgets/Pick';
import { Meta } from '../../../widgets/Text';
import { useIsLargeText } from '../../../widgets/useFontScale';

const ENDS_AT_HOUR = { morning: 12, afternoon: 17, evening: 24 };

const partOf = ({ start }) =>
  Object.keys(ENDS_AT_HOUR).find(part => indiaMinute(start) < ENDS_AT_HOUR[part] * 60);

/** A day's free slots, by part of the day. */
export const Times = ({ slots, chosen, onPick }) => {
  const { t, i18n } = useTranslation('booking', { keyPrefix: 'slots' });
  const format = useFormat();
  // Hindi spells out the part of the day in each time.
  const columns = useIsLargeText() || i18n.language === 'hi' ? 3 : 4;

  const cell = slot => {
    const isChosen = slot.start === chosen?.start;
    return (
      <View key={slot.start} style={[styles.cell, { width: `${100 / columns}%` }]}>
        <Pick isChosen={isChosen} onPress={() => onPick(slot)}>
          <Meta bold align="center" color={isChosen ? 'surface' : 'ink'}>
            {format.time(slot.start)}
          </Meta>
        </Pick>
      </View>
    );
  };

  return [...new Set(slots.map(partOf))].map(part => (
    <PickGroup key={part} icon={part} title={t(part)}>
      <View style={styles.grid}>{slots.filter(slot => partOf(slot) === part).map(cell)}</View>
    </PickGroup>
  ));
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.tiny },
  cell: { padding: spacing.tiny },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ACTIVITY_FACTORS, calculate } from '../../../rules/calculators';
import { colors } from '../../globalStyles';
import { Inline, Stack } from '../../widgets/Layout';
import { Meta } from '../../widgets/Text';
import { showValue } from './forms';

const LEVELS = Object.entries({ rest: 1, ...ACTIVITY_FACTORS });

/** A day's energy at rest and at each level of activity, with the result's own picked out. */
export const EnergyBars = ({ inputs }) => {
  const { t } = useTranslation('calculators');
  return (
    <Stack gap="tiny">
      {LEVELS.map(([level, activityFactor]) => {
        const isOwn = activityFactor === (inputs.activityFactor ?? 1);
        const look = { bold: isOwn, color: isOwn ? 'ink' : 'muted' };
        const value = calculate('calories', { ...inputs, activityFactor }) ?? 0;
        const width = `${(100 * activityFactor) / ACTIVITY_FACTORS.hardest}%`;
        return (
          <Inline key={level} accessible>
            <Meta {...look} style={styles.level}>
              {t(`activity.${level}.name`)}
            </Meta>
            <Stack grow>
              <View style={[styles.bar, isOwn && styles.own, { width }]} />
            </Stack>
            <Meta {...look} align="right" style={styles.figure}>
              {showValue({ kind: 'calories', value })}
            </Meta>
          </Inline>
        );
      })}
    </Stack>
  );
};

const styles = StyleSheet.create({
  level: { width: '43%' },
  bar: { height: 10, borderRadius: 5, backgroundColor: colors.sky },
  own: { backgroundColor: colors.primary },
  figure: { minWidth: 40 },
});

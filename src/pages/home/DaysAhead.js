import { StyleSheet, View } from 'react-native';

import { aqiBand } from '../../../rules/weather';
import { spacing } from '../../globalStyles';
import { airColors } from '../../globalStyles/scaleColors';
import { useFormat } from '../../localization/useFormat';
import { readSky } from '../../utilities/skies';
import { Icon } from '../../widgets/Icon';
import { Inline, Stack } from '../../widgets/Layout';
import { Meta, Text } from '../../widgets/Text';
import { useWeatherWords } from '../../widgets/useWeatherWords';

const Day = ({ day: { date, tempC, aqi, condition } }) => {
  const { t } = useWeatherWords();
  const format = useFormat();
  return (
    <Stack grow align="center" style={styles.tight}>
      <Meta>{format.weekday(date)}</Meta>
      <Inline wrap justify="center" style={styles.tight}>
        {condition && <Icon name={readSky(condition).icon} size={18} color="info" />}
        {tempC !== null && <Text bold>{Math.round(tempC)}°</Text>}
      </Inline>
      {aqi !== null && (
        <>
          <Text variant="caption" color="muted" align="center">
            {t('aqi')}{' '}
            <Text variant="caption" bold>
              {aqi}
            </Text>
          </Text>
          <View style={[styles.band, { backgroundColor: airColors[aqiBand(aqi)].fill }]} />
        </>
      )}
    </Stack>
  );
};

export const DaysAhead = ({ forecast }) => (
  <Inline align="flex-start" style={[styles.tight, styles.days]}>
    {forecast.map(day => (
      <Day key={day.date} day={day} />
    ))}
  </Inline>
);

const styles = StyleSheet.create({
  days: { marginHorizontal: -spacing.small },
  tight: { gap: 2 },
  band: { width: 44, height: 6, borderRadius: 3 },
});

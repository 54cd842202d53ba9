import { StyleSheet } from 'react-native';

import { colors, spacing } from '../globalStyles';
import { useFormat } from '../localization/useFormat';
import { dotted } from '../utilities/dotted';
import { readSky } from '../utilities/skies';
import { AqiTag } from './AqiTag';
import { Icon } from './Icon';
import { Inline, Stack } from './Layout';
import { Meta, Text } from './Text';
import { useWeatherWords } from './useWeatherWords';

/** When each figure was read, or that it is only typical. Figures that agree share one phrase. */
const Sources = ({ weather: { date, tempSource, tempAt, aqiSource, aqiAt }, now }) => {
  const { t } = useWeatherWords();
  const format = useFormat();
  const describe = (source, at) =>
    source === 'typical'
      ? t('typicalFor', { month: format.monthName(date) })
      : at && format.moment(at, now);

  const [temp, air] = [describe(tempSource, tempAt), describe(aqiSource, aqiAt)];
  const together = aqiAt ? t('measured', { when: air }) : air;
  const apart = dotted(
    temp && t('tempFrom', { source: temp }),
    air && t('airFrom', { source: air })
  );
  return (
    <Meta variant="caption" bold={[tempSource, aqiSource].includes('typical')}>
      {temp === air ? together : apart}
    </Meta>
  );
};

/** The head of a weather card: temperature and sky, air quality, and where the figures come from. */
export const WeatherNow = ({ weather, now }) => {
  const { t, sky } = useWeatherWords();
  const { tempC, aqi, aqiSource, condition } = weather;

  return (
    <Stack gap="tiny" style={styles.head}>
      <Inline>
        <Icon name={readSky(condition).icon} size={40} color="info" />
        <Stack grow>
          {tempC === null ? (
            <Meta>{t('noData')}</Meta>
          ) : (
            <Text variant="h1">{t('celsius', { degrees: Math.round(tempC) })}</Text>
          )}
          <Meta>{sky(condition)}</Meta>
        </Stack>
        <Stack align="flex-end" style={styles.air}>
          <Meta variant="caption">
            {t(aqiSource === 'typical' ? 'typicalAirQuality' : 'airQuality')}
          </Meta>
          {aqi === null ? <Meta bold>{t('noData')}</Meta> : <AqiTag aqi={aqi} />}
        </Stack>
      </Inline>
      <Sources weather={weather} now={now} />
    </Stack>
  );
};

const styles = StyleSheet.create({
  head: {
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    backgroundColor: colors.strip,
  },
  air: { gap: 2, maxWidth: '55%' },
});

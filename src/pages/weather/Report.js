import { useTranslation } from 'react-i18next';

import { AQI_BANDS, aqiBand } from '../../../rules/weather';
import { airColors } from '../../globalStyles/scaleColors';
import { useFormat } from '../../localization/useFormat';
import { Card } from '../../widgets/Card';
import { Stack } from '../../widgets/Layout';
import { Note } from '../../widgets/Note';
import { Scale } from '../../widgets/Scale';
import { Meta, Text } from '../../widgets/Text';
import { TypicalAirChart } from '../../widgets/TypicalAirChart';
import { useNow } from '../../widgets/useNow';
import { WeatherNow } from '../../widgets/WeatherNow';
import { Forecast } from './Forecast';

const BANDS = AQI_BANDS.map(band => ({ ...band, fill: airColors[band.name].fill }));

const Advice = ({ weather: { aqi, aqiSource } }) => {
  const { t } = useTranslation('weather');
  if (aqiSource !== 'reading') return <Note text={t('noReading')} />;
  return (
    <>
      <Scale bands={BANDS} current={aqiBand(aqi)} value={aqi} />
      <Text bold>{t(`advice.${aqiBand(aqi)}`)}</Text>
      <Meta>{t('whatAqiIs')}</Meta>
    </>
  );
};

const TypicalYear = ({ weather }) => {
  const { t } = useTranslation('weather');
  const format = useFormat();
  const cleanestFirst = [...weather.typical].sort((a, b) => a.aqi - b.aqi);
  const [best, worst] = [0, -1].map(i =>
    format.monthName(Date.UTC(2000, cleanestFirst.at(i).month - 1))
  );

  return (
    <Card title={t('typicalAir')}>
      <TypicalAirChart weather={weather} height={120} />
      <Text>{t('bestAndWorst', { best, worst })}</Text>
      <Meta variant="caption">{t('credit')}</Meta>
    </Card>
  );
};

export const Report = ({ weather }) => {
  const now = useNow();
  return (
    <>
      <Card isList>
        <WeatherNow weather={weather} now={now} />
        <Stack gap="small" padding="medium">
          <Advice weather={weather} />
        </Stack>
      </Card>
      {weather.forecast.length > 0 && <Forecast forecast={weather.forecast} now={now} />}
      {weather.typical.length > 0 && <TypicalYear weather={weather} />}
    </>
  );
};

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { aqiBand } from '../../../rules/weather';
import { spacing } from '../../globalStyles';
import { useWeather } from '../../hooks/useWeather';
import { Button } from '../../widgets/Button';
import { Card, cardStyles } from '../../widgets/Card';
import { Inline, Stack } from '../../widgets/Layout';
import { Leaf } from '../../widgets/Leaf';
import { Skeleton } from '../../widgets/Skeleton';
import { Tap } from '../../widgets/Tap';
import { Meta, Text } from '../../widgets/Text';
import { TypicalAirChart } from '../../widgets/TypicalAirChart';
import { useIsOnline } from '../../widgets/useIsOnline';
import { useNow } from '../../widgets/useNow';
import { WeatherNow } from '../../widgets/WeatherNow';
import { DaysAhead } from './DaysAhead';
import { useLocatedCity } from './useLocatedCity';

const NoFigures = ({ icon, tone = 'neutral', text, children }) => {
  const { t } = useTranslation('weather');
  return (
    <Card>
      <Inline gap="medium">
        <Leaf icon={icon} tone={tone} size={60} />
        <Stack grow>
          <Text variant="h4">{t('title')}</Text>
          <Text color="muted">{text}</Text>
        </Stack>
      </Inline>
      {children}
    </Card>
  );
};

const Outlook = ({ weather }) => {
  const { t } = useTranslation('weather');
  if (weather.forecast.length > 0) return <DaysAhead forecast={weather.forecast} />;
  if (weather.typical.length === 0) return <Meta>{t('noForecast')}</Meta>;
  return (
    <Stack gap="tiny">
      <Meta>{t('typicalAir')}</Meta>
      <TypicalAirChart weather={weather} height={32} />
    </Stack>
  );
};

export const WeatherCard = ({ cityChoice: { cityId, cities, open }, onOpen }) => {
  const { t } = useTranslation('weather');
  const { weather, isOffline, hasNoData, retry } = useWeather(cityId);
  const whyNoCity = useLocatedCity(cities);
  const canRetry = useIsOnline();
  const now = useNow();

  if (isOffline) {
    return (
      <NoFigures icon="unsynced" text={t('offline')}>
        {canRetry && <Button kind="quiet" icon="retry" label={t('retry')} onPress={retry} />}
      </NoFigures>
    );
  }
  if (!cityId) {
    return (
      <NoFigures icon="place" tone="primary" text={t(`noCity.${whyNoCity}`)}>
        <Button label={t('common:city.pick')} onPress={open} />
      </NoFigures>
    );
  }
  if (!weather) return <Skeleton count={1} />;
  if (hasNoData) return <NoFigures icon="thermometer" text={t('noDataHere')} />;

  return (
    <Tap
      accessibilityHint={t('opens')}
      pressedFill="primarySoft"
      onPress={onOpen}
      style={cardStyles.card}
    >
      <WeatherNow weather={weather} now={now} />
      <Stack gap="small" padding="medium" style={styles.below}>
        {weather.aqiSource === 'reading' && (
          <Meta color="ink">{t(`advice.${aqiBand(weather.aqi)}`)}</Meta>
        )}
        <Outlook weather={weather} />
      </Stack>
    </Tap>
  );
};

const styles = StyleSheet.create({
  below: { paddingVertical: spacing.small },
});

import { useTranslation } from 'react-i18next';

import { useCityChoice } from '../../hooks/useCityChoice';
import { useWeather } from '../../hooks/useWeather';
import { AppFrame } from '../../widgets/AppFrame';
import { Button } from '../../widgets/Button';
import { EmptyState } from '../../widgets/EmptyState';
import { PageScroll } from '../../widgets/PageScroll';
import { Skeleton } from '../../widgets/Skeleton';
import { useIsOnline } from '../../widgets/useIsOnline';
import { Report } from './Report';

const Content = ({ cityId }) => {
  const { t } = useTranslation('weather');
  const { weather, isOffline, retry } = useWeather(cityId);
  const canRetry = useIsOnline();

  if (!isOffline) return weather ? <Report weather={weather} /> : <Skeleton />;
  return (
    <EmptyState icon="unsynced" tone="neutral" title={t('title')} text={t('offline')}>
      <Button icon="retry" label={t('retry')} disabled={!canRetry} onPress={retry} />
    </EmptyState>
  );
};

export const WeatherPage = () => {
  const { t } = useTranslation('weather');
  const { cityId, city } = useCityChoice();
  return (
    <AppFrame title={city ? t('titleIn', { city: city.name }) : t('title')}>
      <PageScroll>
        <Content cityId={cityId} />
      </PageScroll>
    </AppFrame>
  );
};

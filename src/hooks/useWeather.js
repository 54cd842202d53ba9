import { MINUTE } from '../../rules/time';
import { useWeatherQuery } from '../api/weather';
import { useIsOnline } from '../widgets/useIsOnline';
import { usePolling } from './usePolling';
import { useRefreshOnReturn } from './useRefreshOnReturn';

const isBlank = ({ tempC, aqi, condition, forecast }) =>
  (tempC ?? aqi ?? condition) === null && forecast.length === 0;

/** A city's weather. Offline, failed and slow are one state, in which old figures are not shown. */
export const useWeather = cityId => {
  const query = useWeatherQuery(cityId, { skip: !cityId, ...usePolling(10 * MINUTE) });
  useRefreshOnReturn(query);
  const isOffline = !useIsOnline() || Boolean(query.error);
  const weather = isOffline ? undefined : query.currentData;

  return {
    weather,
    isOffline,
    hasNoData: Boolean(weather && isBlank(weather)),
    retry: query.refetch,
  };
};

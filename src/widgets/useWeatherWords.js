import { useTranslation } from 'react-i18next';

import { aqiBand } from '../../rules/weather';
import { readSky } from '../utilities/skies';

/** The weather's strings, with a condition and an AQI's band in the user's language. */
export const useWeatherWords = () => {
  const { t } = useTranslation('weather');
  return {
    t,
    band: aqi => t(`bands.${aqiBand(aqi)}`),
    sky: condition => {
      const { name } = readSky(condition);
      return name ? t(`skies.${name}`) : condition;
    },
  };
};

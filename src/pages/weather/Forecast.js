import { useFormat } from '../../localization/useFormat';
import { dotted } from '../../utilities/dotted';
import { readSky } from '../../utilities/skies';
import { AqiTag } from '../../widgets/AqiTag';
import { Card } from '../../widgets/Card';
import { Icon } from '../../widgets/Icon';
import { Row } from '../../widgets/Row';
import { useWeatherWords } from '../../widgets/useWeatherWords';

export const Forecast = ({ forecast, now }) => {
  const { t, sky } = useWeatherWords();
  const format = useFormat();
  const degrees = tempC => tempC !== null && t('celsius', { degrees: Math.round(tempC) });

  return (
    <Card isList title={t('daysAhead')} meta={t('forecast')}>
      {forecast.map(({ date, tempC, aqi, condition }) => (
        <Row
          key={date}
          accessible
          leading={<Icon name={readSky(condition).icon} color="info" />}
          title={format.relativeDay(date, now)}
          subtitle={dotted(degrees(tempC), sky(condition))}
          trailing={aqi !== null && <AqiTag aqi={aqi} />}
        />
      ))}
    </Card>
  );
};

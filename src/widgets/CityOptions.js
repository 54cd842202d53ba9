import { useTranslation } from 'react-i18next';

import { Callout } from './Callout';
import { Card } from './Card';
import { Loaded } from './Loaded';
import { Options } from './Options';
import { ProblemCard } from './ProblemCard';

/** The cities of a `useCityChoice`, to pick one from. */
export const CityOptions = ({ choice: { cities, cityId, problem, pick } }) => {
  const { t } = useTranslation();
  return (
    <>
      <ProblemCard problem={problem} />
      <Loaded query={cities}>
        {all =>
          all.length > 0 ? (
            <Card isList>
              <Options
                label={t('city.choose')}
                options={all.map(({ id, name }) => ({ value: id, label: name }))}
                value={cityId}
                onChange={pick}
              />
            </Card>
          ) : (
            <Callout text={t('city.none')} />
          )
        }
      </Loaded>
    </>
  );
};

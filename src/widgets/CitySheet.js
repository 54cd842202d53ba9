import { useTranslation } from 'react-i18next';

import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { Loaded } from './Loaded';
import { Callout } from './Note';
import { Options } from './Options';
import { PageScroll } from './PageScroll';
import { ProblemCard } from './ProblemCard';
import { Sheet } from './Sheet';

const Cities = ({ choice: { cities, cityId, problem, pick } }) => {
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

/** The picker of a `useCityChoice`, shown after its `open()`. */
export const CitySheet = ({ choice }) => {
  const { t } = useTranslation();
  if (!choice.isOpen) return null;
  return (
    <Sheet title={t('city.choose')} onClose={choice.close}>
      <Cities choice={choice} />
    </Sheet>
  );
};

/** What a page that needs a city shows until the user has one. */
export const CityPrompt = ({ choice }) => {
  const { t } = useTranslation();
  return (
    <PageScroll>
      <EmptyState icon="place" title={t('city.choose')} text={t('city.why')}>
        <Cities choice={choice} />
      </EmptyState>
    </PageScroll>
  );
};

import { useTranslation } from 'react-i18next';

import { AppFrame } from './AppFrame';
import { CityOptions } from './CityOptions';
import { EmptyState } from './EmptyState';
import { PageScroll } from './PageScroll';

/** Stands in for a whole page until the user has a city. */
export const CityPage = ({ title, choice }) => {
  const { t } = useTranslation();

  return (
    <AppFrame title={title}>
      <PageScroll>
        <EmptyState icon="place" title={t('city.choose')} text={t('city.why')}>
          <CityOptions choice={choice} />
        </EmptyState>
      </PageScroll>
    </AppFrame>
  );
};

import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useMedicinesInfiniteQuery } from '../../api/medicines';
import { shownData } from '../../utilities/shownData';
import { Button } from '../../widgets/Button';
import { Callout } from '../../widgets/Callout';
import { EmptyState } from '../../widgets/EmptyState';
import { Stack } from '../../widgets/Layout';
import { PagedList } from '../../widgets/PagedList';
import { PageScroll } from '../../widgets/PageScroll';
import { Meta } from '../../widgets/Text';
import { useItems } from '../../widgets/useItems';
import { BuyAgain } from './BuyAgain';
import { MedicineCard } from './MedicineCard';

const Summary = ({ query, q, city }) => {
  const { t } = useTranslation('medicines', { keyPrefix: 'search' });
  const { items = [], next } = shownData(query)?.pages[0] ?? {};
  if (items.length === 0) return null;
  if (items[0].isApproximate) return <Callout tone="warn" text={t('approximate')} />;
  return (
    <Meta aria-live="polite">
      {t(q && !next ? 'results' : 'from', { count: items.length, city: city?.name })}
    </Meta>
  );
};

/** What matches `q` in the city or, before anything is typed, past orders and all that is in stock. */
export const Results = ({ q, cityChoice }) => {
  const { t } = useTranslation('medicines');
  const { cityId, city } = cityChoice;
  const query = useMedicinesInfiniteQuery({ q, cityId });
  const firstGuess = useItems(query)?.findIndex(({ isApproximate }) => isApproximate);
  const list = useRef(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [q]);

  if (shownData(query)?.pages[0].partnerCount === 0) {
    return (
      <PageScroll>
        <EmptyState
          icon="pharmacy"
          title={t('search.noPharmacy')}
          text={t('search.noPharmacyHint')}
        >
          <Button icon="place" label={t('common:city.change')} onPress={cityChoice.open} />
        </EmptyState>
      </PageScroll>
    );
  }

  return (
    <PagedList
      ref={list}
      query={query}
      header={
        <>
          {!q && <BuyAgain />}
          <Summary query={query} q={q} city={city} />
        </>
      }
      empty={
        <EmptyState icon="search" title={t('search.nothing')} text={t('search.nothingHint')} />
      }
      renderItem={(medicine, at) => (
        <Stack gap="medium">
          {at > 0 && at === firstGuess && <Callout tone="warn" text={t('search.similar')} />}
          <MedicineCard medicine={medicine} />
        </Stack>
      )}
    />
  );
};

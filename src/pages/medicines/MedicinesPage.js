import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useMedicinesInfiniteQuery } from '../../api/medicines';
import { useCityChoice } from '../../hooks/useCityChoice';
import { useSettled } from '../../hooks/useSettled';
import { choiceMade } from '../../reducers/cart';
import { SCREENS } from '../../screenNames';
import { AppFrame } from '../../widgets/AppFrame';
import { Button } from '../../widgets/Button';
import { CityPrompt, CitySheet } from '../../widgets/CitySheet';
import { EmptyState } from '../../widgets/EmptyState';
import { shownData } from '../../widgets/Loaded';
import { Callout } from '../../widgets/Note';
import { PagedList } from '../../widgets/PagedList';
import { PageScroll } from '../../widgets/PageScroll';
import { SearchField } from '../../widgets/SearchField';
import { Meta } from '../../widgets/Text';
import { BuyAgain } from './BuyAgain';
import { CartBar } from './CartBar';
import { MedicineCard } from './MedicineCard';
import { usePricedCart } from './usePricedCart';

const Summary = ({ query, q, city }) => {
  const { t } = useTranslation('medicines', { keyPrefix: 'search' });
  const { items = [], next, isApproximate } = shownData(query)?.pages[0] ?? {};
  if (items.length === 0) return null;
  if (isApproximate) return <Callout tone="warn" text={t('approximate')} />;
  return (
    <Meta aria-live="polite">
      {t(q && !next ? 'results' : 'from', { count: items.length, city: city?.name })}
    </Meta>
  );
};

const Results = ({ q, cityChoice }) => {
  const { t } = useTranslation('medicines');
  const { cityId, city } = cityChoice;
  const query = useMedicinesInfiniteQuery({ q, cityId });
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
          <Button icon="place" label={t('changeCity')} onPress={cityChoice.open} />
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
      renderItem={medicine => <MedicineCard medicine={medicine} />}
    />
  );
};

export const MedicinesPage = ({ navigation, route }) => {
  const { t } = useTranslation('medicines');
  const dispatch = useDispatch();
  const cityChoice = useCityChoice();
  const priced = usePricedCart();
  const [text, setText] = useState('');
  const q = useSettled(text.trim());

  const { memberId } = route.params ?? {};
  useEffect(() => {
    if (memberId) dispatch(choiceMade({ memberId }));
  }, [dispatch, memberId]);

  return (
    <AppFrame
      title={t('search.title')}
      toolbar={
        cityChoice.cityId && (
          <SearchField label={t('search.label')} value={text} onChange={setText} />
        )
      }
      footer={
        priced.lines.length > 0 && (
          <CartBar
            priced={priced}
            icon="cart"
            label={t('cart.view')}
            onPress={() => navigation.navigate(SCREENS.cart)}
          />
        )
      }
    >
      {cityChoice.cityId ? (
        <Results q={q} cityChoice={cityChoice} />
      ) : (
        <CityPrompt choice={cityChoice} />
      )}
      <CitySheet choice={cityChoice} />
    </AppFrame>
  );
};

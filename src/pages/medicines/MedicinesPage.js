import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useCityChoice } from '../../hooks/useCityChoice';
import { useSearch } from '../../hooks/useSearch';
import { choiceMade } from '../../reducers/cart';
import { SCREENS } from '../../screenNames';
import { AppFrame } from '../../widgets/AppFrame';
import { CityPage } from '../../widgets/CityPage';
import { CitySheet } from '../../widgets/CitySheet';
import { SearchField } from '../../widgets/SearchField';
import { CartBar } from './CartBar';
import { Results } from './Results';
import { usePricedCart } from './usePricedCart';

export const MedicinesPage = ({ navigation, route }) => {
  const { t } = useTranslation('medicines');
  const dispatch = useDispatch();
  const cityChoice = useCityChoice();
  const priced = usePricedCart();
  const { search, q } = useSearch(t('search.label'));

  const { memberId } = route.params ?? {};
  useEffect(() => {
    if (memberId) dispatch(choiceMade({ memberId }));
  }, [dispatch, memberId]);

  if (!cityChoice.cityId) return <CityPage title={t('search.title')} choice={cityChoice} />;

  return (
    <AppFrame
      title={t('search.title')}
      toolbar={<SearchField {...search} />}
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
      <Results q={q} cityChoice={cityChoice} />
      <CitySheet choice={cityChoice} />
    </AppFrame>
  );
};

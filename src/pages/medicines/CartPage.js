import { useTranslation } from 'react-i18next';

import { SCREENS } from '../../screenNames';
import { Button } from '../../widgets/Button';
import { Note } from '../../widgets/Note';
import { useIsOnline } from '../../widgets/useIsOnline';
import { CartBar } from './CartBar';
import { CartFrame } from './CartFrame';
import { usePricedCart } from './usePricedCart';

export const CartPage = ({ navigation }) => {
  const { t } = useTranslation('medicines', { keyPrefix: 'cart' });
  const isOnline = useIsOnline();
  const priced = usePricedCart();
  const footer = (
    <CartBar
      priced={priced}
      label={t('checkout')}
      disabled={!isOnline || !priced.quote}
      onPress={() => navigation.navigate(SCREENS.checkout)}
    />
  );

  return (
    <CartFrame title={t('title')} step="cart" priced={priced} footer={footer}>
      <Button icon="add" label={t('addMore')} onPress={() => navigation.popTo(SCREENS.medicines)} />
      {priced.quote && <Note icon="monthly" text={t('monthlyNote')} />}
    </CartFrame>
  );
};

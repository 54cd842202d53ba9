import { useTranslation } from 'react-i18next';

import { Bill } from '../../widgets/Bill';
import { Button } from '../../widgets/Button';
import { PayButton } from '../../widgets/PayButton';
import { ProblemCard } from '../../widgets/ProblemCard';
import { useIsOnline } from '../../widgets/useIsOnline';
import { WalletSwitch } from '../../widgets/WalletSwitch';
import { CartFrame } from './CartFrame';
import { OrderDetails } from './OrderDetails';
import { useCheckout } from './useCheckout';

/** Asks for whatever the order still lacks, and then pays. */
const NextStep = ({ priced: { quote }, address, prescription, wallet, pay }) => {
  const { t } = useTranslation('medicines');
  const look = { kind: 'filled', disabled: !useIsOnline() || !quote };

  if (!quote) return <Button {...look} icon="lock" label={t('checkout.steps.pay')} />;
  if (!address.text)
    return <Button {...look} icon="place" label={t('addresses.add')} onPress={address.open} />;
  if (prescription.isNeeded && !prescription.id) {
    return (
      <Button
        {...look}
        icon="attach"
        label={t('checkout.attach')}
        onPress={prescription.choice.open}
      />
    );
  }
  return <PayButton paise={wallet.payablePaise} onPress={pay} />;
};

export const CheckoutPage = () => {
  const { t } = useTranslation('medicines', { keyPrefix: 'checkout' });
  const checkout = useCheckout();
  const { priced, wallet, problem } = checkout;
  const footer = (
    <>
      <ProblemCard problem={problem} />
      <NextStep {...checkout} />
    </>
  );

  return (
    <CartFrame title={t('title')} step="review" priced={priced} footer={footer}>
      <OrderDetails {...checkout} />
      {priced.quote && (
        <>
          <WalletSwitch {...wallet} />
          <Bill bill={priced.quote} totalLabel={t('toPay')} walletPaise={wallet.walletPaise} />
        </>
      )}
    </CartFrame>
  );
};

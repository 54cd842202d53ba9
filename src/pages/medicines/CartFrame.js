import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MONTHLY_DISCOUNT_PCT, REGULAR_DISCOUNT_PCT } from '../../../rules/pricing';
import { useCityChoice } from '../../hooks/useCityChoice';
import { SCREENS } from '../../screenNames';
import { AppFrame } from '../../widgets/AppFrame';
import { Button } from '../../widgets/Button';
import { Callout } from '../../widgets/Callout';
import { CityPage } from '../../widgets/CityPage';
import { CitySheet } from '../../widgets/CitySheet';
import { EmptyState } from '../../widgets/EmptyState';
import { QueryProblem } from '../../widgets/Loaded';
import { PageScroll } from '../../widgets/PageScroll';
import { Skeleton } from '../../widgets/Skeleton';
import { StepTrail } from '../../widgets/StepTrail';
import { CartItems } from './CartItems';
import { LeftOver } from './LeftOver';

const STEPS = ['cart', 'review', 'pay'];

const EmptyCart = ({ title }) => {
  const { t } = useTranslation('medicines', { keyPrefix: 'cart' });
  const navigation = useNavigation();
  const hint = t('emptyHint', { regular: REGULAR_DISCOUNT_PCT, monthly: MONTHLY_DISCOUNT_PCT });
  return (
    <AppFrame title={title}>
      <PageScroll>
        <EmptyState icon="cart" title={t('empty')} text={hint}>
          <Button
            kind="filled"
            label={t('find')}
            onPress={() => navigation.popTo(SCREENS.medicines)}
          />
        </EmptyState>
      </PageScroll>
    </AppFrame>
  );
};

/** What the cart and checkout share: the steps, the lines, and what to show when nothing can be ordered. */
export const CartFrame = ({ title, step, priced, footer, children }) => {
  const { t } = useTranslation('medicines');
  const cityChoice = useCityChoice();
  const { lines, query, prices, quote } = priced;

  if (!cityChoice.cityId) return <CityPage title={title} choice={cityChoice} />;
  if (lines.length === 0) return <EmptyCart title={title} />;

  const trail = (
    <StepTrail
      labels={STEPS.map(name => t(`checkout.steps.${name}`))}
      current={STEPS.indexOf(step)}
    />
  );
  return (
    <AppFrame title={title} toolbar={trail} footer={footer}>
      <PageScroll>
        <QueryProblem query={query} />
        {prices && !quote ? (
          <>
            <Callout
              tone="warn"
              icon="pharmacy"
              text={t('cart.nothingHere', { city: cityChoice.city?.name })}
            />
            <Button icon="place" label={t('common:city.change')} onPress={cityChoice.open} />
          </>
        ) : (
          <CartItems priced={priced} />
        )}
        {prices && <LeftOver priced={priced} />}
        {children}
        {!prices && !query.error && <Skeleton count={1} />}
      </PageScroll>
      <CitySheet choice={cityChoice} />
    </AppFrame>
  );
};

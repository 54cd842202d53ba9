import { useTranslation } from 'react-i18next';

import { CASHBACK_PAISE, MONTHLY_DISCOUNT_PCT, REGULAR_DISCOUNT_PCT } from '../../rules/pricing';
import { formatRupees } from '../localization/formatRupees';
import { Card } from './Card';
import { Leaf } from './Leaf';
import { ProblemCard } from './ProblemCard';
import { ToggleRow } from './Toggle';

const OFFERS = { pharmacy: 'medicines', lab: 'tests', hospital: 'cashback', clinic: 'cashback' };
const FIGURES = {
  regular: REGULAR_DISCOUNT_PCT,
  monthly: MONTHLY_DISCOUNT_PCT,
  cashback: formatRupees(CASHBACK_PAISE),
};

/** Turns a partner's discounts or cash back on or off, saying what patients then see. */
export const OfferSwitch = ({ partner, problem, ...toggle }) => {
  const { t } = useTranslation('desk', { keyPrefix: 'offer' });
  if (!partner) return null;

  const offer = OFFERS[partner.type];
  return (
    <>
      <Card isList>
        <ToggleRow
          leading={<Leaf icon="prices" size={40} tone={partner.offer ? 'success' : 'warn'} />}
          title={t(`${offer}.title`)}
          subtitle={t(`${offer}.${partner.offer ? 'on' : 'off'}`, FIGURES)}
          value={partner.offer}
          {...toggle}
        />
      </Card>
      <ProblemCard problem={problem} />
    </>
  );
};

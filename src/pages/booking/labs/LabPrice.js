import { Price } from '../../../widgets/Price';

export const LabPrice = ({ offer: { pricePaise, mrpPaise, discountPct } }) => (
  <Price
    isAtEnd
    listedAs="listed"
    paise={pricePaise}
    listedPaise={mrpPaise}
    discountPct={discountPct}
  />
);

import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { quotesFor } from '../../../rules/cart';
import { useCartPricesQuery } from '../../api/medicines';
import { selectCart } from '../../selectors/cart';
import { selectPosition } from '../../selectors/device';
import { selectCityId } from '../../selectors/session';

/** The cart at today's prices in the user's city: every pharmacy's quote, and the chosen `quote`. */
export const usePricedCart = () => {
  const { lines, partnerId } = useSelector(selectCart);
  const cityId = useSelector(selectCityId);
  const position = useSelector(selectPosition);
  const ids = lines.map(({ medicineId }) => medicineId).sort();
  const query = useCartPricesQuery(
    { medicineIds: ids.join(), cityId, ...position },
    { skip: !cityId || ids.length === 0 }
  );

  // The last answer still serves when a line has been removed, but not for a new line or city.
  const { asked } = query.data ?? {};
  const isCovered = asked?.cityId === cityId && ids.every(id => asked.medicineIds.includes(id));
  const prices = isCovered ? query.data : undefined;
  const quotes = useMemo(() => (prices ? quotesFor(lines, prices) : []), [lines, prices]);

  return {
    lines,
    query,
    prices,
    quotes,
    quote: quotes.find(({ pharmacy }) => pharmacy.id === partnerId) ?? quotes[0],
  };
};

import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { MAX_ORDER_LINES } from '../../../rules/medicines';
import { lineSet } from '../../reducers/cart';
import { selectCart } from '../../selectors/cart';
import { useToast } from '../../widgets/Toast';

/** A medicine's line in the cart, if it has one, and `change(fields)`, which gives whether there was room. */
export const useCartLine = medicine => {
  const { t } = useTranslation('medicines');
  const toast = useToast();
  const dispatch = useDispatch();
  const line = useSelector(state =>
    selectCart(state).lines.find(({ medicineId }) => medicineId === medicine?.id)
  );
  const isFull = useSelector(state => selectCart(state).lines.length >= MAX_ORDER_LINES);

  const change = fields => {
    const hasRoom = Boolean(line) || !isFull;
    if (hasRoom)
      dispatch(
        lineSet({ medicineId: medicine.id, monthly: false, ...line, ...medicine, ...fields })
      );
    else toast(t('cart.full', { most: MAX_ORDER_LINES }));
    return hasRoom;
  };

  return { line, change };
};

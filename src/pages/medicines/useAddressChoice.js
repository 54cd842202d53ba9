import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { addressText } from '../../../rules/addresses';
import { useAddressesQuery } from '../../api/addresses';
import { choiceMade } from '../../reducers/cart';
import { selectCart } from '../../selectors/cart';
import { selectCityId } from '../../selectors/session';

/**
 * Where the order goes, as `text`: the address that the user chose, or else that of the order being
 * repeated, or else the first one saved. Only addresses in the city of these `pharmacies` count.
 */
export const useAddressChoice = (pharmacies = []) => {
  const dispatch = useDispatch();
  const cityId = useSelector(selectCityId);
  const { addressId, repeated } = useSelector(selectCart);
  const query = useAddressesQuery();
  const [step, setStep] = useState(null);

  const saved = query.data?.filter(address => address.cityId === cityId) ?? [];
  const chosen = saved.find(({ id }) => id === addressId);
  const usedBefore = pharmacies.some(({ id }) => id === repeated?.partnerId) && repeated.address;
  const text = (chosen && addressText(chosen)) || usedBefore || saved.map(addressText)[0];

  return {
    text,
    saved,
    query,
    step,
    open: () => setStep(query.data && saved.length === 0 ? 'add' : 'list'),
    startAdding: () => setStep('add'),
    close: () => setStep(null),
    choose: id => {
      dispatch(choiceMade({ addressId: id }));
      setStep(null);
    },
  };
};

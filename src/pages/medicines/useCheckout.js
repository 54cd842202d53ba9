import { useDispatch, useSelector } from 'react-redux';

import { api } from '../../api/api';
import { usePlaceOrderMutation } from '../../api/orders';
import { useOpenOverTabs } from '../../hooks/useOpenOverTabs';
import { useOtherApps } from '../../hooks/useOtherApps';
import { usePatientChoice } from '../../hooks/usePatientChoice';
import { useSubmit } from '../../hooks/useSubmit';
import { useWalletChoice } from '../../hooks/useWalletChoice';
import { choiceMade, linesOrdered } from '../../reducers/cart';
import { SCREENS } from '../../screenNames';
import { selectCart } from '../../selectors/cart';
import { useAddressChoice } from './useAddressChoice';
import { usePrescription } from './usePrescription';
import { usePricedCart } from './usePricedCart';

/** Everything that an order needs, and `pay()`, which places it at the total on screen and no other. */
export const useCheckout = () => {
  const dispatch = useDispatch();
  const openOverTabs = useOpenOverTabs();
  const { openPayPage } = useOtherApps();
  const priced = usePricedCart();
  const { quote } = priced;
  const patient = usePatientChoice({
    memberId: useSelector(selectCart).memberId,
    onChange: memberId => dispatch(choiceMade({ memberId })),
  });
  const address = useAddressChoice(priced.prices?.pharmacies);
  const prescription = usePrescription(patient.member?.id, quote?.items ?? priced.lines);
  const wallet = useWalletChoice(quote?.totalPaise);
  const { submit, problem } = useSubmit(usePlaceOrderMutation());

  const showOrder = ({ id, payUrl }) => {
    openOverTabs(SCREENS.order, { orderId: id });
    dispatch(linesOrdered(quote.items));
    if (payUrl) openPayPage(payUrl);
  };

  const pay = async () => {
    if (!(await patient.introduce())) return;
    const { data: order, error } = await submit({
      partnerId: quote.pharmacy.id,
      items: quote.items.map(({ medicineId, qty, monthly }) => ({ medicineId, qty, monthly })),
      totalPaise: quote.totalPaise,
      memberId: patient.member.id,
      address: address.text,
      prescriptionRecordId: prescription.id,
      useWallet: wallet.useWallet,
    });
    if (order) return showOrder(order);
    // The processor is down, but the order is made, and its page waits for the link.
    if (error.details?.orderId) return showOrder({ id: error.details.orderId });

    // The saved prescription may have been deleted since it was attached.
    if (['not_found', 'wrong_prescription'].includes(error.code)) prescription.detach();
    if (error.status < 500) dispatch(api.util.invalidateTags(['Medicines']));
  };

  return { priced, patient, address, prescription, wallet, problem, pay };
};

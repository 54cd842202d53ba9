import { usePartnerQuery, useSetOfferMutation } from '../api/partner';
import { useIsOnline } from '../widgets/useIsOnline';
import { useSubmit } from './useSubmit';

/** The props of an OfferSwitch, for the partner that the user works for. */
export const useOfferSwitch = () => {
  const { data: partner } = usePartnerQuery();
  const { submit, problem, isBusy } = useSubmit(useSetOfferMutation());
  const isOnline = useIsOnline();
  return { partner, problem, disabled: isBusy || !isOnline, onChange: offer => submit({ offer }) };
};

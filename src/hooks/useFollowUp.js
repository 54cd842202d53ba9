import { useNavigation } from '@react-navigation/native';

import { SCREENS } from '../screenNames';

const OFFER_SCREENS = {
  doctor: SCREENS.doctors,
  lab: SCREENS.labTests,
  medicine: SCREENS.medicines,
};

/** The `onPick` of `FollowUpOffers`: each opens already set for this member. */
export const useFollowUp = memberId => {
  const navigation = useNavigation();
  return offer => navigation.navigate(OFFER_SCREENS[offer], { memberId });
};

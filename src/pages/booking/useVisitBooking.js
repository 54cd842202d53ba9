import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector } from 'react-redux';

import { useBookAppointmentMutation } from '../../api/appointments';
import { useOpenOverTabs } from '../../hooks/useOpenOverTabs';
import { SCREENS } from '../../screenNames';
import { selectCityId } from '../../selectors/session';
import { useSlotSubmit } from './slots/useSlotSubmit';

/**
 * The props of the `SlotFooter` that books a visit on `terms` and opens it. A switch to the member's
 * city makes the place moot, so it returns to `searchScreen`.
 */
export const useVisitBooking = ({ choice, patient, terms, searchScreen }) => {
  const navigation = useNavigation();
  const openOverTabs = useOpenOverTabs();
  const memberId = patient.member?.id;
  const cityId = useSelector(selectCityId);
  const [firstCityId] = useState(cityId);
  const searchAgain = useEffectEvent(() =>
    navigation.popTo(searchScreen, { memberId }, { merge: true })
  );

  useEffect(() => {
    if (cityId !== firstCityId) searchAgain();
  }, [cityId, firstCityId]);

  const booking = useSlotSubmit(useBookAppointmentMutation(), choice, {
    fields: { memberId, ...terms },
    onDone: known => openOverTabs(SCREENS.appointment, { appointmentId: known.id, known }),
  });

  return { ...booking, labelKey: 'book.label', prepare: patient.introduce };
};

import { SCREENS } from '../../screenNames';
import { AppointmentPage } from './AppointmentPage';
import { BookingsPage } from './BookingsPage';

export const appointmentsFlow = {
  screens: { [SCREENS.appointment]: AppointmentPage },
  tabs: [
    {
      name: SCREENS.bookings,
      component: BookingsPage,
      icon: 'bookings',
      labelKey: 'appointments:tab',
    },
  ],
};

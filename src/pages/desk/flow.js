import { SCREENS } from '../../screenNames';
import { DeskBookingsPage } from './DeskBookingsPage';
import { DoctorSchedulesPage } from './DoctorSchedulesPage';
import { FeesPage } from './FeesPage';
import { LabPricesPage } from './LabPricesPage';

const isLab = ({ partner }) => partner.type === 'lab';
const hasDoctors = user => !isLab(user);

export const deskFlow = {
  tabs: [
    {
      name: SCREENS.deskBookings,
      component: DeskBookingsPage,
      icon: 'bookings',
      labelKey: 'desk:tabs.bookings',
    },
    {
      name: SCREENS.deskPrices,
      component: FeesPage,
      icon: 'prices',
      labelKey: 'desk:tabs.fees',
      isFor: hasDoctors,
    },
    {
      name: SCREENS.deskPrices,
      component: LabPricesPage,
      icon: 'prices',
      labelKey: 'desk:tabs.prices',
      isFor: isLab,
    },
    {
      name: SCREENS.deskSchedules,
      component: DoctorSchedulesPage,
      icon: 'schedule',
      labelKey: 'desk:tabs.schedules',
      isFor: hasDoctors,
    },
  ],
};

import { SCREENS } from '../../screenNames';
import { VisitsPage } from './VisitsPage';

export const doctorConsoleFlow = {
  tabs: [
    {
      name: SCREENS.doctorVisits,
      component: VisitsPage,
      icon: 'bookings',
      labelKey: 'doctorConsole:tab',
    },
  ],
};

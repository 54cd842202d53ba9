import { SCREENS } from '../../screenNames';
import { SchedulePage } from './SchedulePage';
import { WeeklyHoursPage } from './WeeklyHoursPage';

export const scheduleFlow = {
  screens: { [SCREENS.schedule]: SchedulePage, [SCREENS.weeklyHours]: WeeklyHoursPage },
  tabs: [
    {
      name: SCREENS.ownSchedule,
      component: SchedulePage,
      icon: 'schedule',
      labelKey: 'schedule:title',
      isFor: ({ role, partner }) => role === 'doctor' || partner.type === 'lab',
    },
  ],
};

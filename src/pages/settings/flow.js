import { SCREENS } from '../../screenNames';
import { DeletionPage } from './DeletionPage';
import { EmailPage } from './EmailPage';
import { NotificationChoicesPage } from './NotificationChoicesPage';
import { SettingsPage } from './SettingsPage';

export const settingsFlow = {
  tabs: [
    {
      name: SCREENS.settings,
      component: SettingsPage,
      icon: 'settings',
      labelKey: 'settings:title',
    },
  ],
};

export const patientSettingsFlow = {
  screens: {
    [SCREENS.email]: EmailPage,
    [SCREENS.notificationChoices]: NotificationChoicesPage,
    [SCREENS.deletion]: DeletionPage,
  },
};

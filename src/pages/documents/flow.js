import { SCREENS } from '../../screenNames';
import { AttachPage } from './AttachPage';
import { DocumentPage } from './DocumentPage';
import { SharedRecordsPage } from './SharedRecordsPage';

export const documentsFlow = {
  tabs: [
    {
      name: SCREENS.sharedRecords,
      component: SharedRecordsPage,
      icon: 'records',
      labelKey: 'records:title',
      isFor: ({ role }) => role === 'doctor',
    },
  ],
  screens: { [SCREENS.document]: DocumentPage, [SCREENS.attachDocument]: AttachPage },
};

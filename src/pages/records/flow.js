import { SCREENS } from '../../screenNames';
import { FamilyPage } from './FamilyPage';
import { MemberPage } from './MemberPage';
import { RecordPage } from './RecordPage';
import { RecordsPage } from './RecordsPage';
import { SharePage } from './SharePage';
import { UploadPage } from './UploadPage';

export const recordsFlow = {
  tabs: [
    { name: SCREENS.records, component: RecordsPage, icon: 'records', labelKey: 'records:title' },
  ],
  screens: {
    [SCREENS.record]: RecordPage,
    [SCREENS.upload]: UploadPage,
    [SCREENS.shareRecord]: SharePage,
    [SCREENS.family]: FamilyPage,
    [SCREENS.member]: MemberPage,
  },
};

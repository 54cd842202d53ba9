import { SCREENS } from '../../screenNames';
import { DoctorPage } from './doctors/DoctorPage';
import { DoctorsPage } from './doctors/DoctorsPage';
import { LabComparePage } from './labs/LabComparePage';
import { LabSlotsPage } from './labs/LabSlotsPage';
import { LabTestsPage } from './labs/LabTestsPage';
import { ReschedulePage } from './ReschedulePage';

export const bookingFlow = {
  screens: {
    [SCREENS.doctors]: DoctorsPage,
    [SCREENS.doctor]: DoctorPage,
    [SCREENS.labTests]: LabTestsPage,
    [SCREENS.labCompare]: LabComparePage,
    [SCREENS.labSlots]: LabSlotsPage,
    [SCREENS.reschedule]: ReschedulePage,
  },
};

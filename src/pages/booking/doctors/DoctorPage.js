import { useTranslation } from 'react-i18next';

import { useDoctorQuery } from '../../../api/doctors';
import { shownData } from '../../../utilities/shownData';
import { withKnown } from '../../../utilities/withKnown';
import { AppFrame } from '../../../widgets/AppFrame';
import { Loaded } from '../../../widgets/Loaded';
import { PageScroll } from '../../../widgets/PageScroll';
import { DoctorBooking } from './DoctorBooking';

/** A list passes the doctor as `known`, so that the profile and the slots need not wait for it. */
export const DoctorPage = ({ route }) => {
  const { t } = useTranslation('booking');
  const { doctorId, known, memberId, mode, date } = route.params;
  const query = withKnown(useDoctorQuery(doctorId), known);
  const doctor = shownData(query);

  if (doctor)
    return (
      <DoctorBooking
        key={doctorId}
        doctor={doctor}
        memberId={memberId}
        firstMode={mode}
        date={date}
      />
    );
  return (
    <AppFrame title={t('doctor.title')}>
      <PageScroll>
        <Loaded query={query} />
      </PageScroll>
    </AppFrame>
  );
};

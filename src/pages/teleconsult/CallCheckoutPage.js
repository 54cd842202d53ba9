import { useTranslation } from 'react-i18next';

import { useDoctorQuery } from '../../api/doctors';
import { shownData } from '../../utilities/shownData';
import { withKnown } from '../../utilities/withKnown';
import { AppFrame } from '../../widgets/AppFrame';
import { DiscardSheet } from '../../widgets/DiscardSheet';
import { Loaded } from '../../widgets/Loaded';
import { PageScroll } from '../../widgets/PageScroll';
import { PatientSheet } from '../../widgets/PatientSheet';
import { CallChoices } from './CallChoices';
import { PayFooter } from './PayFooter';
import { useCallCheckout } from './useCallCheckout';

/** Books the given slot or, with none, a consultation that starts now. */
export const CallCheckoutPage = ({ route: { params } }) => {
  const { t } = useTranslation('teleconsult');
  const query = withKnown(useDoctorQuery(params.doctorId), params.known);
  const doctor = shownData(query);
  const checkout = useCallCheckout(params, doctor?.teleFeePaise);

  return (
    <AppFrame
      title={t(params.slot ? 'checkout.title' : 'now.title')}
      footer={doctor && <PayFooter checkout={checkout} />}
    >
      <PageScroll>
        <Loaded query={query}>
          {() => <CallChoices doctor={doctor} slot={params.slot} checkout={checkout} />}
        </Loaded>
      </PageScroll>
      <PatientSheet choice={checkout.patient} />
      <DiscardSheet guard={checkout.guard} />
    </AppFrame>
  );
};

import { useTranslation } from 'react-i18next';

import { indiaDate } from '../../../rules/time';
import { useRescheduleAppointmentMutation } from '../../api/appointments';
import { useFormat } from '../../localization/useFormat';
import { dotted } from '../../utilities/dotted';
import { AppFrame } from '../../widgets/AppFrame';
import { Callout } from '../../widgets/Callout';
import { Note } from '../../widgets/Note';
import { PageScroll } from '../../widgets/PageScroll';
import { SlotFooter } from './slots/SlotFooter';
import { SlotPicker } from './slots/SlotPicker';
import { useSlotChoice } from './slots/useSlotChoice';
import { useSlotSubmit } from './slots/useSlotSubmit';

export const ReschedulePage = ({ navigation, route }) => {
  const { t } = useTranslation('booking', { keyPrefix: 'reschedule' });
  const format = useFormat();
  const { id, start, mode, doctorId, partnerId, doctor, labTest, partner } =
    route.params.appointment;
  const owner = { ownerType: doctorId ? 'doctor' : 'lab', ownerId: doctorId ?? partnerId, mode };
  const choice = useSlotChoice(owner, indiaDate(start));
  const move = useSlotSubmit(useRescheduleAppointmentMutation(), choice, {
    fields: { id },
    onDone: () => navigation.goBack(),
  });

  const footer = (
    <SlotFooter choice={choice} labelKey="reschedule.label" {...move}>
      <Note isCentred text={t('samePrice')} />
    </SlotFooter>
  );
  return (
    <AppFrame title={t('title')} footer={footer}>
      <PageScroll>
        <Callout
          icon="schedule"
          title={t('current', { moment: format.moment(start, choice.now) })}
          text={dotted((doctor ?? labTest).name, partner?.name)}
        />
        <SlotPicker choice={choice} />
      </PageScroll>
    </AppFrame>
  );
};

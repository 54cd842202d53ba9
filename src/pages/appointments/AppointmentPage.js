import { useTranslation } from 'react-i18next';

import { isOpen, isUpcoming } from '../../../rules/appointments';
import { useAppointment } from '../../hooks/useAppointment';
import { useFollowUp } from '../../hooks/useFollowUp';
import { shownData } from '../../utilities/shownData';
import { AppFrame } from '../../widgets/AppFrame';
import { Callout } from '../../widgets/Callout';
import { FollowUpOffers } from '../../widgets/FollowUpOffers';
import { Loaded } from '../../widgets/Loaded';
import { PageScroll } from '../../widgets/PageScroll';
import { RefundProgress } from '../../widgets/RefundProgress';
import { useNow } from '../../widgets/useNow';
import { ChangeFooter } from './ChangeFooter';
import { ConciergeTasks } from './ConciergeTasks';
import { Documents } from './Documents';
import { RebookButton } from './RebookButton';
import { Standing } from './Standing';
import { StatusHistory } from './StatusHistory';
import { Summary } from './Summary';

const Details = ({ appointment, now }) => {
  const { t } = useTranslation('appointments');
  const followUp = useFollowUp(appointment.memberId);
  const { kind, status, labTest, refunds, documents, tasks } = appointment;
  const isAhead = isUpcoming(appointment, now);
  const mayBeOver = status === 'completed' || (isOpen(appointment) && !isAhead);

  return (
    <>
      <Standing appointment={appointment} now={now} />
      <Summary appointment={appointment} now={now} />
      {isAhead && labTest?.preparation ? (
        <Callout title={t('preparation')} text={labTest.preparation} />
      ) : null}
      <RefundProgress refunds={refunds} />
      {documents.length > 0 && <Documents documents={documents} now={now} />}
      {mayBeOver && <FollowUpOffers kind={kind} onPick={followUp} />}
      {tasks.length > 0 && <ConciergeTasks tasks={tasks} />}
      <StatusHistory appointment={appointment} now={now} />
      {isAhead && <FollowUpOffers kind={kind} onPick={followUp} />}
    </>
  );
};

/** A list passes the appointment as `known`, so that the page draws at once, offline too. */
export const AppointmentPage = ({ route }) => {
  const { t } = useTranslation('appointments');
  const now = useNow();
  const { appointmentId, known } = route.params;
  const query = useAppointment(appointmentId, known);
  const appointment = shownData(query);
  const Footer = appointment && isUpcoming(appointment, now) ? ChangeFooter : RebookButton;

  return (
    <AppFrame
      title={t('title')}
      footer={appointment && <Footer appointment={appointment} now={now} />}
    >
      <PageScroll>
        <Loaded query={query}>{() => <Details appointment={appointment} now={now} />}</Loaded>
      </PageScroll>
    </AppFrame>
  );
};

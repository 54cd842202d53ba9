import { useTranslation } from 'react-i18next';

import { isOpen } from '../../../rules/appointments';
import { useAppointmentQuery } from '../../api/appointments';
import { useFollowUp } from '../../hooks/useFollowUp';
import { useNow } from '../../hooks/useNow';
import { usePolling } from '../../hooks/usePolling';
import { withKnown } from '../../utilities/withKnown';
import { AppFrame } from '../../widgets/AppFrame';
import { FollowUpOffers } from '../../widgets/FollowUpOffers';
import { Loaded, shownData } from '../../widgets/Loaded';
import { Callout } from '../../widgets/Note';
import { PageScroll } from '../../widgets/PageScroll';
import { RefundProgress } from '../../widgets/RefundProgress';
import { ChangeFooter } from './ChangeFooter';
import { ConciergeTasks } from './ConciergeTasks';
import { Documents } from './Documents';
import { RebookButton } from './RebookButton';
import { Cancellation, StatusHistory } from './StatusHistory';
import { Summary } from './Summary';

const Details = ({ appointment, now }) => {
  const { t } = useTranslation('appointments');
  const followUp = useFollowUp(appointment);
  const { kind, status, labTest, refunds, documents, tasks } = appointment;
  const isAhead = isOpen(appointment);

  return (
    <>
      {status === 'cancelled' && <Cancellation appointment={appointment} />}
      <Summary appointment={appointment} now={now} />
      {isAhead && labTest?.preparation ? (
        <Callout title={t('preparation')} text={labTest.preparation} />
      ) : null}
      <RefundProgress refunds={refunds} />
      {documents.length > 0 && <Documents documents={documents} now={now} />}
      {status === 'completed' && <FollowUpOffers kind={kind} onPick={followUp} />}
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
  const query = withKnown(useAppointmentQuery(appointmentId, usePolling()), known);
  const appointment = shownData(query);
  const Footer = appointment && isOpen(appointment) ? ChangeFooter : RebookButton;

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

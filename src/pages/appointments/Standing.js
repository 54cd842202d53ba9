import { useTranslation } from 'react-i18next';

import { isOpen, isUpcoming } from '../../../rules/appointments';
import { Callout } from '../../widgets/Callout';

/** Who cancelled and why. A person's reason is their own words, and Kushal's is a code. */
const Cancellation = ({ events }) => {
  const { t } = useTranslation('appointments');
  const { byRole, reason } = events.find(({ status }) => status === 'cancelled');
  return (
    <Callout
      tone={byRole === 'patient' ? 'info' : 'danger'}
      icon="leave"
      title={t(`cancelledBy.${byRole}`)}
      text={byRole === 'system' ? t(`systemReasons.${reason}`) : reason}
    />
  );
};

/** What the status alone does not tell the family: what happens next, or why nothing will. */
export const Standing = ({ appointment, now }) => {
  const { t } = useTranslation('appointments', { keyPrefix: 'standing' });
  const { kind, status, events } = appointment;
  const say = name => ({ title: t(`${name}.title`), text: t(`${name}.text`) });

  if (status === 'cancelled') return <Cancellation events={events} />;
  if (kind === 'tele' || !isOpen(appointment)) return null;
  if (!isUpcoming(appointment, now))
    return <Callout tone="warn" icon="clock" {...say('unclosed')} />;
  return status === 'booked' && <Callout tone="success" icon="check" {...say('held')} />;
};

import { useTranslation } from 'react-i18next';

import { Card } from '../../widgets/Card';
import { Timeline } from '../../widgets/Timeline';
import { useEventStep } from '../../widgets/useEventStep';

const TO_COME = { booked: ['confirmed', 'completed'], confirmed: ['completed'] };

export const StatusHistory = ({ appointment, now }) => {
  const { t } = useTranslation('appointments');
  const stepOf = useEventStep(now);

  const past = appointment.events.map(stepOf);
  const ahead = (TO_COME[appointment.status] ?? []).map((status, index) => ({
    state: index === 0 ? 'current' : 'next',
    title: t(`timeline.toCome.${status}`),
  }));

  return (
    <Card title={t('common:labels.status')}>
      <Timeline steps={[...past, ...ahead]} />
    </Card>
  );
};

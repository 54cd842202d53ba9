import { useTranslation } from 'react-i18next';

import { useFormat } from '../../localization/useFormat';
import { Card } from '../../widgets/Card';
import { Timeline } from '../../widgets/StepTrail';

const TO_COME = { booked: ['confirmed', 'completed'], confirmed: ['completed'] };
const DEAD_ENDS = ['cancelled', 'no_show'];

export const StatusHistory = ({ appointment, now }) => {
  const { t } = useTranslation('appointments');
  const format = useFormat();

  const past = appointment.events.map(({ status, at, previousStart }) => ({
    state: DEAD_ENDS.includes(status) ? 'failed' : 'done',
    title: t(previousStart ? 'timeline.rescheduled' : `statuses.${status}`),
    note: previousStart && t('timeline.was', { moment: format.moment(previousStart, now) }),
    time: format.moment(at, now),
  }));
  const ahead = (TO_COME[appointment.status] ?? []).map((status, index) => ({
    state: index === 0 ? 'current' : 'next',
    title: t(`timeline.toCome.${status}`),
  }));

  return (
    <Card title={t('timeline.title')}>
      <Timeline steps={[...past, ...ahead]} />
    </Card>
  );
};

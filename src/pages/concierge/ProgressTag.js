import { useTranslation } from 'react-i18next';

import { isTaskOverdue, nextTask } from '../../../rules/concierge';
import { StatusTag } from '../../widgets/StatusTag';

const LOOKS = {
  open: { tone: 'warn', icon: 'clock' },
  begun: { tone: 'info', icon: 'check' },
  overdue: { tone: 'danger', icon: 'error' },
  done: { tone: 'success', icon: 'checkAll' },
};

const progressOf = (visit, done, now) => {
  if (!nextTask(visit)) return 'done';
  if (isTaskOverdue(nextTask(visit), visit, now)) return 'overdue';
  return done > 0 ? 'begun' : 'open';
};

export const ProgressTag = ({ visit, now }) => {
  const { t } = useTranslation('concierge', { keyPrefix: 'progress' });
  const done = visit.tasks.filter(({ status }) => status === 'done').length;
  const progress = progressOf(visit, done, now);
  return (
    <StatusTag label={t(progress, { done, total: visit.tasks.length })} {...LOOKS[progress]} />
  );
};

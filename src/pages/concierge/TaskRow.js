import { useTranslation } from 'react-i18next';

import { isTaskOverdue, taskDueAt } from '../../../rules/concierge';
import { useFormat } from '../../localization/useFormat';
import { Icon } from '../../widgets/Icon';
import { Stack } from '../../widgets/Layout';
import { Row } from '../../widgets/Row';
import { Meta } from '../../widgets/Text';

const COLORS = { done: 'success', overdue: 'danger', due: 'muted' };

/** Ticking a task marks it done, and ticking it again undoes a slip. */
export const TaskRow = ({ task, visit, now, disabled, onChange }) => {
  const { t } = useTranslation('concierge', { keyPrefix: 'tasks' });
  const format = useFormat();
  const isDone = task.status === 'done';
  const urgency = isTaskOverdue(task, visit, now) ? 'overdue' : 'due';
  const state = isDone ? 'done' : urgency;

  return (
    <Row
      role="checkbox"
      aria-checked={isDone}
      disabled={disabled}
      hasChevron={false}
      leading={
        <Icon name={isDone ? 'boxOn' : 'boxOff'} size={28} color={isDone ? 'success' : 'muted'} />
      }
      title={t(`${task.type}.title`)}
      subtitle={t(`${task.type}.text`)}
      trailing={
        <Stack align="flex-end">
          <Meta color={COLORS[state]}>{t(state)}</Meta>
          <Meta bold color="ink">
            {isDone ? format.timeOrDay(task.doneAt, now) : format.time(taskDueAt(task, visit))}
          </Meta>
        </Stack>
      }
      onPress={() => onChange(isDone ? 'open' : 'done')}
    />
  );
};

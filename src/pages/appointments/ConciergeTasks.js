import { useTranslation } from 'react-i18next';

import { nextTask } from '../../../rules/concierge';
import { Card } from '../../widgets/Card';
import { Inline, Stack } from '../../widgets/Layout';
import { StatusTag } from '../../widgets/StatusTag';
import { StepMark } from '../../widgets/StepMark';
import { Text } from '../../widgets/Text';

const TONES = { done: 'success', current: 'warn', next: 'neutral' };

export const ConciergeTasks = ({ tasks }) => {
  const { t } = useTranslation('appointments', { keyPrefix: 'concierge' });
  const current = nextTask({ tasks });
  const stateOf = task => {
    if (task.status === 'done') return 'done';
    return task === current ? 'current' : 'next';
  };

  return (
    <Card title={t('title')} meta={(current ?? tasks[0]).agentName ?? (current && t('unassigned'))}>
      <Stack gap="medium">
        {tasks.map((task, index) => (
          <Inline key={task.id} gap="medium">
            <StepMark number={index + 1} state={stateOf(task)} />
            <Text grow>{t(task.type)}</Text>
            <StatusTag tone={TONES[stateOf(task)]} label={t(stateOf(task))} />
          </Inline>
        ))}
      </Stack>
    </Card>
  );
};

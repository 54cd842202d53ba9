import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DAY, msUntil } from '../../../rules/time';
import { useRemoveLeaveMutation } from '../../api/schedules';
import { useSubmit } from '../../hooks/useSubmit';
import { useFormat } from '../../localization/useFormat';
import { Card } from '../../widgets/Card';
import { ConfirmSheet } from '../../widgets/ConfirmSheet';
import { IconButton } from '../../widgets/IconButton';
import { Leaf } from '../../widgets/Leaf';
import { Row } from '../../widgets/Row';
import { CardAction } from './CardAction';
import { LeaveSheet } from './LeaveSheet';

const LeaveRow = ({ ownerId, leave: { id, firstDate, lastDate } }) => {
  const { t } = useTranslation('schedule', { keyPrefix: 'leave' });
  const format = useFormat();
  const [isAsking, setIsAsking] = useState(false);
  const { submit, problem } = useSubmit(useRemoveLeaveMutation());
  const dates = [...new Set([firstDate, lastDate])].map(format.day).join(' – ');

  return (
    <>
      <Row
        leading={<Leaf icon="leave" size={40} />}
        title={dates}
        subtitle={t('days', { count: msUntil(lastDate, firstDate) / DAY + 1 })}
        trailing={
          <IconButton
            icon="delete"
            color="muted"
            label={t('removeOf', { dates })}
            onPress={() => setIsAsking(true)}
          />
        }
      />
      {isAsking && (
        <ConfirmSheet
          title={t('removeQuestion')}
          text={t('removeText', { dates })}
          confirmLabel={t('remove')}
          problem={problem}
          onConfirm={() => submit({ ownerId, id })}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
};

export const LeaveCard = ({ schedule, now }) => {
  const { t } = useTranslation('schedule', { keyPrefix: 'leave' });
  const [isAdding, setIsAdding] = useState(false);
  const { ownerId, leaves } = schedule;

  return (
    <>
      <Card
        isList
        title={t('title')}
        foot={<CardAction icon="add" label={t('add')} onPress={() => setIsAdding(true)} />}
      >
        {leaves.map(leave => (
          <LeaveRow key={leave.id} ownerId={ownerId} leave={leave} />
        ))}
        {leaves.length === 0 && (
          <Row
            leading={<Leaf icon="leave" tone="info" size={40} />}
            title={t('none')}
            subtitle={t('noneHint')}
          />
        )}
      </Card>
      {isAdding && <LeaveSheet schedule={schedule} now={now} onClose={() => setIsAdding(false)} />}
    </>
  );
};

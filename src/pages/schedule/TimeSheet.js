import { useTranslation } from 'react-i18next';

import { useBlockTimeMutation, useRemoveSlotMutation } from '../../api/schedules';
import { useSubmit } from '../../hooks/useSubmit';
import { useFormat } from '../../localization/useFormat';
import { Button } from '../../widgets/Button';
import { Callout } from '../../widgets/Callout';
import { Facts } from '../../widgets/Facts';
import { ProblemCard } from '../../widgets/ProblemCard';
import { Sheet } from '../../widgets/Sheet';

/** One time of a day: who has it, and the way to withdraw it or offer it again. */
export const TimeSheet = ({ time, onClose }) => {
  const { t } = useTranslation('schedule');
  const format = useFormat();
  const block = useSubmit(useBlockTimeMutation(), onClose);
  const remove = useSubmit(useRemoveSlotMutation(), onClose);
  const { id, start, endsAt, mode, seats, taken, blocked, removable, patientNames } = time;

  const footer = (
    <>
      <ProblemCard problem={block.problem ?? remove.problem} />
      {removable && (
        <Button
          kind="quiet"
          icon="delete"
          label={t('time.remove')}
          onPress={() => remove.submit({ id })}
        />
      )}
      <Button
        kind="filled"
        icon={blocked ? 'check' : 'block'}
        label={t(blocked ? 'time.reopen' : 'time.block')}
        onPress={() => block.submit({ id, blocked: !blocked })}
      />
    </>
  );

  return (
    <Sheet title={format.dayAndTime(start)} footer={footer} onClose={onClose}>
      <Facts
        facts={[
          { label: t('fields.until'), value: format.time(endsAt) },
          { label: t('fields.mode'), value: t(`modes.${mode}`) },
          seats > 1 && { label: t('fields.seats'), value: t('time.seatsTaken', { taken, seats }) },
          { label: t('common:labels.patient'), value: patientNames.join('\n'), bold: true },
        ]}
      />
      <Callout
        tone={blocked ? 'warn' : 'info'}
        text={t(blocked ? 'time.isBlocked' : 'time.ifBlocked', { context: taken > 0 && 'booked' })}
      />
    </Sheet>
  );
};

import { useTranslation } from 'react-i18next';

import { lastPlannedDate } from '../../../rules/schedules';
import { indiaDate } from '../../../rules/time';
import { useAddLeaveMutation } from '../../api/schedules';
import { DateField } from '../../widgets/DateField';
import { FormSheet } from '../../widgets/FormSheet';
import { Inline } from '../../widgets/Layout';
import { Note } from '../../widgets/Note';
import { useForm } from '../../widgets/useForm';
import { InTheWaySheet } from './InTheWaySheet';
import { useScheduleChange } from './useScheduleChange';

export const LeaveSheet = ({ schedule: { ownerType, ownerId }, now, onClose }) => {
  const { t } = useTranslation('schedule', { keyPrefix: 'leave' });
  const { save, problem, inTheWay } = useScheduleChange(useAddLeaveMutation(), onClose);
  const form = useForm({ firstDate: '', lastDate: '' }, values => ({
    firstDate: !values.firstDate && t('dateNeeded'),
  }));
  const { firstDate, lastDate } = form.values;
  const max = lastPlannedDate(now);

  // Most leave is one day, so the last day follows the first.
  const startOn = date =>
    form.set({ firstDate: date, lastDate: lastDate > date ? lastDate : date });

  return (
    <FormSheet
      title={t('add')}
      saveLabel={t('save')}
      form={form}
      problem={problem}
      onSave={() => save({ ownerId, firstDate, lastDate })}
      onClose={onClose}
    >
      <Inline gap="medium" align="flex-start">
        <DateField
          grow
          label={t('first')}
          min={indiaDate(now)}
          max={max}
          {...form.field('firstDate')}
          onChange={startOn}
        />
        <DateField
          grow
          label={t('last')}
          min={firstDate || indiaDate(now)}
          max={max}
          {...form.field('lastDate')}
        />
      </Inline>
      <Note text={t('how')} />
      {inTheWay && <InTheWaySheet ownerType={ownerType} {...inTheWay} />}
    </FormSheet>
  );
};

import { useTranslation } from 'react-i18next';

import { lastPlannedDate, SLOT_MINUTES } from '../../../rules/schedules';
import { indiaDate, indiaInstant } from '../../../rules/time';
import { useAddSlotMutation } from '../../api/schedules';
import { useSubmit } from '../../hooks/useSubmit';
import { DateField } from '../../widgets/DateField';
import { FormSheet } from '../../widgets/FormSheet';
import { Inline } from '../../widgets/Layout';
import { useForm } from '../../widgets/useForm';
import { SlotFields } from './SlotFields';
import { minuteOf, readMinutes, USUAL_MINUTES } from './slotForm';

export const AddSlotSheet = ({ schedule, date, now, onAdded, onClose }) => {
  const { t } = useTranslation('schedule');
  const { ownerType, ownerId, modes, hours } = schedule;
  const form = useForm(
    { day: date, clock: '', mode: modes[0], minutes: String(hours[0]?.minutes ?? USUAL_MINUTES) },
    ({ clock, minutes }) => ({
      clock: !clock && t('fields.timeNeeded'),
      minutes: !readMinutes(minutes) && t('fields.badLength', SLOT_MINUTES),
    })
  );

  const { submit, problem } = useSubmit(useAddSlotMutation(), () => {
    onAdded(form.values.day);
    onClose();
  });

  const save = ({ day, clock, mode, minutes }) => {
    const start = indiaInstant(day, minuteOf(clock)).toISOString();
    return submit({ ownerType, ownerId, start, mode, minutes: readMinutes(minutes) });
  };

  return (
    <FormSheet
      title={t('slots.add')}
      saveLabel={t('slots.addIt')}
      form={form}
      problem={problem}
      onSave={save}
      onClose={onClose}
    >
      <Inline gap="medium" align="flex-start">
        <DateField
          grow
          label={t('fields.date')}
          min={indiaDate(now)}
          max={lastPlannedDate(now)}
          {...form.field('day')}
        />
        <DateField grow mode="time" label={t('fields.starts')} {...form.field('clock')} />
      </Inline>
      <SlotFields form={form} modes={modes} />
    </FormSheet>
  );
};

import { useTranslation } from 'react-i18next';

import { MAX_SEATS } from '../../../rules/schedules';
import { Button } from '../../widgets/Button';
import { DateField } from '../../widgets/DateField';
import { FormSheet } from '../../widgets/FormSheet';
import { Labelled } from '../../widgets/Labelled';
import { Inline, Stack } from '../../widgets/Layout';
import { Stepper } from '../../widgets/Stepper';
import { TwoLines } from '../../widgets/TwoLines';
import { SlotFields } from './SlotFields';
import { useSessionForm } from './useSessionForm';
import { WeekdaysField } from './WeekdaysField';

/** Adds, changes or removes one session, and gives `onChange` the whole week. */
export const SessionSheet = ({ session, modes, otherHours, onChange, onClose }) => {
  const { t } = useTranslation('schedule');
  const { form, week } = useSessionForm({ session, modes, otherHours });
  const finish = hours => {
    onChange(hours);
    onClose();
  };

  return (
    <FormSheet
      title={t(session.key ? 'hours.edit' : 'hours.add')}
      saveLabel={t('common:done')}
      form={form}
      onSave={() => finish(week)}
      onClose={onClose}
    >
      <WeekdaysField label={t('fields.days')} {...form.field('weekdays')} />
      <Labelled error={form.field('week').error}>
        <Inline gap="medium" align="flex-start">
          <DateField grow mode="time" label={t('fields.from')} {...form.field('from')} />
          <DateField grow mode="time" label={t('fields.until')} {...form.field('until')} />
        </Inline>
      </Labelled>
      <SlotFields form={form} modes={modes} />
      {form.values.mode === 'lab' && (
        <Inline>
          <Stack grow>
            <TwoLines title={t('fields.seats')} subtitle={t('fields.seatsHint')} />
          </Stack>
          <Stepper name={t('fields.seats')} min={1} max={MAX_SEATS} {...form.field('seats')} />
        </Inline>
      )}
      {session.key && (
        <Button
          kind="link"
          icon="delete"
          label={t('hours.remove')}
          onPress={() => finish(otherHours)}
        />
      )}
    </FormSheet>
  );
};

import { useTranslation } from 'react-i18next';

import { MAX_TITLE_LENGTH } from '../../../rules/records';
import { useEditRecordMutation } from '../../api/records';
import { useSubmit } from '../../hooks/useSubmit';
import { Field } from '../../widgets/Field';
import { FormSheet } from '../../widgets/FormSheet';
import { RecordFields } from './RecordFields';

export const EditSheet = ({ record, form, onClose }) => {
  const { t } = useTranslation('records');
  const close = () => {
    form.reset();
    onClose();
  };
  const { submit, problem } = useSubmit(useEditRecordMutation(), close);
  const save = fields => submit({ id: record.id, ...fields });

  return (
    <FormSheet title={t('record.edit')} form={form} problem={problem} onSave={save} onClose={close}>
      <Field label={t('form.title')} maxLength={MAX_TITLE_LENGTH} {...form.field('title')} />
      <RecordFields form={form} />
    </FormSheet>
  );
};

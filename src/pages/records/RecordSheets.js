import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { MAX_TITLE_LENGTH } from '../../../rules/records';
import { fetchKeptFile } from '../../actions/fetchRecordFile';
import { useDeleteRecordMutation, useEditRecordMutation } from '../../api/records';
import { useSubmit } from '../../hooks/useSubmit';
import { useServices } from '../../services/ServicesContext';
import { fileNameOf } from '../../utilities/recordLabels';
import { ConfirmSheet } from '../../widgets/ConfirmSheet';
import { Field } from '../../widgets/Field';
import { FormSheet } from '../../widgets/FormSheet';
import { useToast } from '../../widgets/Toast';
import { useForm } from '../../widgets/useForm';
import { RecordFields } from './RecordFields';

export const useRecordForm = ({ title = '', memberId, type, date } = {}) => {
  const { t } = useTranslation('records');
  return useForm({ title, memberId, type, date }, values => ({
    title: !values.title.trim() && t('form.titleNeeded'),
  }));
};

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

export const DeleteSheet = ({ record: { id, title }, onDeleted, onClose }) => {
  const { t } = useTranslation('records');
  const toast = useToast();
  const { submit, problem } = useSubmit(useDeleteRecordMutation(), () => {
    toast(t('record.deleted'));
    onDeleted();
  });

  return (
    <ConfirmSheet
      isDestructive
      title={t('record.deleteTitle')}
      text={t('record.deleteText', { title })}
      confirmLabel={t('common:delete')}
      problem={problem}
      onConfirm={() => submit({ id })}
      onClose={onClose}
    />
  );
};

/** Hands the original to the phone's share sheet, after a warning. */
export const CopySheet = ({ record, onClose }) => {
  const { t } = useTranslation('records', { keyPrefix: 'copy' });
  const dispatch = useDispatch();
  const { sharing } = useServices();
  const [problem, setProblem] = useState(null);

  const send = async () => {
    const { data, error } = await dispatch(fetchKeptFile(record, 'original'));
    if (error) return setProblem(error);

    const { status } = await sharing.sendCopy({
      uri: data.uri,
      mime: data.mime,
      name: fileNameOf(record),
    });
    return status === 'failed' ? setProblem({ message: t('failed') }) : onClose();
  };

  return (
    <ConfirmSheet
      title={t('send')}
      text={t('warning')}
      confirmLabel={t('send')}
      problem={problem}
      onConfirm={send}
      onClose={onClose}
    />
  );
};

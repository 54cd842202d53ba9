import { useTranslation } from 'react-i18next';

import { useDeleteRecordMutation } from '../../api/records';
import { useSubmit } from '../../hooks/useSubmit';
import { ConfirmSheet } from '../../widgets/ConfirmSheet';
import { useToast } from '../../widgets/Toast';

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

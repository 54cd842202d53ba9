import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteMemberMutation } from '../../api/members';
import { useRecords } from '../../hooks/useRecords';
import { useSubmit } from '../../hooks/useSubmit';
import { findRecords } from '../../utilities/findRecords';
import { Button } from '../../widgets/Button';
import { ConfirmSheet } from '../../widgets/ConfirmSheet';
import { useToast } from '../../widgets/Toast';

export const MemberDeletion = ({ member: { id, name }, onDeleted }) => {
  const { t } = useTranslation('members');
  const toast = useToast();
  const { data: records } = useRecords();
  const [isAsking, setIsAsking] = useState(false);
  const { submit, problem, clear } = useSubmit(useDeleteMemberMutation(), () => {
    setIsAsking(false);
    toast(t('deleted', { name }));
    onDeleted();
  });

  const close = () => {
    setIsAsking(false);
    clear();
  };

  return (
    <>
      <Button kind="danger" icon="delete" label={t('delete')} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          isDestructive
          title={t('deleteTitle', { name })}
          text={
            records
              ? t('deleteText', { count: findRecords(records, { memberId: id }).length })
              : t('deleteAll')
          }
          confirmLabel={t('common:delete')}
          problem={problem}
          onConfirm={() => submit({ id })}
          onClose={close}
        />
      )}
    </>
  );
};

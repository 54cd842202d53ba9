import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { fetchKeptFile } from '../../actions/fetchRecordFile';
import { useServices } from '../../services/ServicesContext';
import { fileNameOf } from '../../utilities/recordLabels';
import { ConfirmSheet } from '../../widgets/ConfirmSheet';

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

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { indiaDate } from '../../../rules/time';
import { sendFile } from '../../api/sendFile';
import { useToast } from '../../widgets/Toast';
import { useNow } from '../../widgets/useNow';

/** The document that staff are about to send. Their device keeps no queue: a failure stays on screen. */
export const useDocumentDraft = ({ appointmentId, type: firstType }) => {
  const { t } = useTranslation('records');
  const dispatch = useDispatch();
  const toast = useToast();
  const now = useNow();
  const [draft, setDraft] = useState({ type: firstType });
  const change = changes => setDraft(current => ({ ...current, problem: null, ...changes }));

  const send = async () => {
    const { file, type } = draft;
    change({ progress: 0 });
    const { error } = await dispatch(
      sendFile({
        url: `/appointments/${appointmentId}/documents`,
        fields: { title: file.title.trim() || t(`untitled.${type}`), type, date: indiaDate(now) },
        file,
        key: file.id,
        onProgress: progress => change({ progress }),
      })
    );
    // A reused key means that this very file arrived before, when its answer was lost.
    if (error && error.code !== 'key_reused')
      return change({ progress: undefined, problem: error });
    setDraft({ type });
    return toast(t('attach.done'));
  };

  return { ...draft, change, send };
};

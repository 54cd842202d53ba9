import { addListener } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { indiaDate } from '../../rules/time';
import { queueUpload } from '../actions/queueUpload';
import { uploadSent } from '../reducers/uploads';
import { isRecordOf } from '../utilities/findRecords';
import { typeFromTitle } from '../utilities/recordLabels';
import { useNow } from '../widgets/useNow';
import { useAppLock } from './useAppLock';
import { useFileSources } from './useFileSources';
import { useRecords } from './useRecords';
import { useThumbnailLoader } from './useThumbnailLoader';
import { useUploadQueue } from './useUploadQueue';

/**
 * Picks one of a member's records, of one `type` if given, or uploads one in place, behind the app
 * lock. Render `<RecordSheet choice={choice} />` and call `open()`.
 */
export const useRecordChoice = ({ memberId, type, hasCamera, onChoose }) => {
  const { t } = useTranslation('records');
  const dispatch = useDispatch();
  const now = useNow();
  const queue = useUploadQueue();
  const [isOpen, setIsOpen] = useState(false);
  const [uploadId, setUploadId] = useState(null);
  const filter = { memberId, type };

  const sources = useFileSources({
    hasCamera,
    onFiles: async ([file]) => {
      const kind = type ?? typeFromTitle(file.title) ?? 'other';
      const title = file.title || t(`untitled.${kind}`);
      const fields = { memberId, title, type: kind, date: indiaDate(now) };
      setUploadId(file.id);
      const isQueued = await dispatch(queueUpload(file, fields));
      if (!isQueued) sources.refuse([{ ...file, code: 'file_unreadable' }]);
    },
  });

  const close = () => {
    setIsOpen(false);
    setUploadId(null);
    sources.clear();
  };
  const choose = record => {
    close();
    onChoose(record);
  };

  const onSent = useEffectEvent(({ id, record }) => isOpen && id === uploadId && choose(record));
  useEffect(
    () =>
      dispatch(
        addListener({ actionCreator: uploadSent, effect: ({ payload }) => onSent(payload) })
      ),
    [dispatch]
  );

  return {
    open: () => setIsOpen(true),
    sheet: {
      isOpen,
      filter,
      sources,
      records: useRecords(),
      lock: useAppLock(isOpen),
      queue: {
        ...queue,
        uploads: queue.uploads.filter(({ fields }) => isRecordOf(fields, filter)),
      },
      loadThumbnail: useThumbnailLoader(),
      onChoose: choose,
      onClose: close,
    },
  };
};

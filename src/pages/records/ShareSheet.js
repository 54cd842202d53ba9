import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SHARE_DAYS } from '../../../rules/records';
import { after, DAY } from '../../../rules/time';
import { useShareRecordMutation } from '../../api/shares';
import { useSubmit } from '../../hooks/useSubmit';
import { useFormat } from '../../localization/useFormat';
import { ChoiceField } from '../../widgets/ChoiceBar';
import { ConfirmSheet } from '../../widgets/ConfirmSheet';
import { useToast } from '../../widgets/Toast';
import { useNow } from '../../widgets/useNow';

const TERMS = [1, 7, SHARE_DAYS.usual, 90];

export const ShareSheet = ({ record, doctor: { id: doctorId, name }, onShared, onClose }) => {
  const { t } = useTranslation('records', { keyPrefix: 'share' });
  const format = useFormat();
  const toast = useToast();
  const { submit, problem } = useSubmit(useShareRecordMutation(), () => {
    toast(t('done', { name }));
    onClose();
    onShared();
  });
  const [days, setDays] = useState(SHARE_DAYS.usual);
  const date = format.date(after(useNow(), days * DAY));

  return (
    <ConfirmSheet
      title={t('confirmTitle', { name })}
      text={t('confirmText', { title: record.title, date })}
      confirmLabel={t('heading')}
      problem={problem}
      onConfirm={() => submit({ recordId: record.id, doctorId, days })}
      onClose={onClose}
    >
      <ChoiceField
        label={t('term')}
        options={TERMS.map(count => ({ value: count, label: t('days', { count }) }))}
        value={days}
        onChange={setDays}
      />
    </ConfirmSheet>
  );
};

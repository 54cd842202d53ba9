import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSentDocumentsQuery, useWithdrawDocumentMutation } from '../../api/documents';
import { spacing } from '../../globalStyles';
import { useSubmit } from '../../hooks/useSubmit';
import { Button } from '../../widgets/Button';
import { Card } from '../../widgets/Card';
import { ConfirmSheet } from '../../widgets/ConfirmSheet';
import { Inline } from '../../widgets/Layout';
import { Loaded } from '../../widgets/Loaded';
import { RecordRow } from '../../widgets/RecordRow';
import { Row } from '../../widgets/Row';

const WithdrawSheet = ({ record: { id, title }, onClose }) => {
  const { t } = useTranslation('records', { keyPrefix: 'attach' });
  const { submit, problem } = useSubmit(useWithdrawDocumentMutation(), onClose);
  return (
    <ConfirmSheet
      isDestructive
      title={t('withdrawTitle')}
      text={t('withdrawText', { title })}
      confirmLabel={t('withdraw')}
      problem={problem}
      onConfirm={() => submit({ id })}
      onClose={onClose}
    />
  );
};

export const SentDocuments = ({ appointmentId, onOpen }) => {
  const { t } = useTranslation('records', { keyPrefix: 'attach' });
  const [wrong, setWrong] = useState(null);

  const rowOf = record => (
    <Inline key={record.id} gap="tiny" style={styles.line}>
      <RecordRow
        record={record}
        hasChevron={false}
        style={styles.row}
        onPress={() => onOpen(record.id)}
      />
      <Button
        kind="quiet"
        label={t('withdraw')}
        aria-label={t('withdrawOne', { title: record.title })}
        onPress={() => setWrong(record)}
      />
    </Inline>
  );

  return (
    <>
      <Loaded query={useSentDocumentsQuery(appointmentId)}>
        {records => (
          <Card isList title={t('sent')}>
            {records.length > 0 ? records.map(rowOf) : <Row subtitle={t('none')} />}
          </Card>
        )}
      </Loaded>
      {wrong && <WithdrawSheet record={wrong} onClose={() => setWrong(null)} />}
    </>
  );
};

const styles = StyleSheet.create({
  line: { paddingRight: spacing.medium },
  row: { flex: 1 },
});

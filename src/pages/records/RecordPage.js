import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppLock } from '../../hooks/useAppLock';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { SCREENS } from '../../screenNames';
import { AppFrame } from '../../widgets/AppFrame';
import { Button } from '../../widgets/Button';
import { Card } from '../../widgets/Card';
import { EmptyState } from '../../widgets/EmptyState';
import { Awaited, QueryProblem } from '../../widgets/Loaded';
import { PageScroll } from '../../widgets/PageScroll';
import { Row } from '../../widgets/Row';
import { CopySheet } from './CopySheet';
import { DeleteSheet } from './DeleteSheet';
import { EditSheet } from './EditSheet';
import { LockedPage } from './LockedPage';
import { ReadsCard } from './ReadsCard';
import { RecordCard } from './RecordCard';
import { SharesCard } from './SharesCard';
import { useRecordForm } from './useRecordForm';

const Absent = ({ records }) => {
  const { t } = useTranslation('records');
  if (records.isFetching || records.error) return <Awaited query={records} />;
  return (
    <EmptyState
      icon="document"
      tone="neutral"
      title={t('record.goneTitle')}
      text={t('record.goneText')}
    />
  );
};

export const RecordPage = ({ navigation, route: { params } }) => {
  const { t } = useTranslation('records');
  const lock = useAppLock(useIsFocused());
  const records = useRecords();
  const record = useRecord(params.recordId);
  // Kept above the lock, so that leaving the app loses no typing.
  const form = useRecordForm(record);
  const [task, setTask] = useState(null);
  const sheet = { record, onClose: () => setTask(null) };

  if (lock.isLocked) return <LockedPage lock={lock} />;
  return (
    <AppFrame
      title={t(record ? `untitled.${record.type}` : 'record.title')}
      footer={
        record && (
          <Button
            kind="filled"
            icon="share"
            label={t('share.title')}
            onPress={() => navigation.navigate(SCREENS.shareRecord, params)}
          />
        )
      }
    >
      <PageScroll>
        <QueryProblem query={records} />
        {record ? (
          <>
            <RecordCard record={record} />
            <SharesCard record={record} />
            <Card isList>
              <Row icon="edit" title={t('record.edit')} onPress={() => setTask('edit')} />
              <Row
                icon="send"
                title={t('copy.send')}
                subtitle={t('copy.hint')}
                onPress={() => setTask('copy')}
              />
              <Row icon="delete" title={t('record.delete')} onPress={() => setTask('delete')} />
            </Card>
            <ReadsCard recordId={record.id} />
            {task === 'edit' && <EditSheet {...sheet} form={form} />}
            {task === 'copy' && <CopySheet {...sheet} />}
            {task === 'delete' && <DeleteSheet {...sheet} onDeleted={navigation.goBack} />}
          </>
        ) : (
          <Absent records={records} />
        )}
      </PageScroll>
    </AppFrame>
  );
};

import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useMembersQuery } from '../../api/members';
import { leafCorners, shadows, spacing } from '../../globalStyles';
import { useAppLock } from '../../hooks/useAppLock';
import { useFileSources } from '../../hooks/useFileSources';
import { useRecords } from '../../hooks/useRecords';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { SCREENS } from '../../screenNames';
import { selectWaitingUploadCount } from '../../selectors/records';
import { AppFrame } from '../../widgets/AppFrame';
import { Button } from '../../widgets/Button';
import { EmptyState } from '../../widgets/EmptyState';
import { FileSources } from '../../widgets/FileSources';
import { IconButton } from '../../widgets/IconButton';
import { Loaded } from '../../widgets/Loaded';
import { PageScroll } from '../../widgets/PageScroll';
import { Sheet } from '../../widgets/Sheet';
import { LockedPage } from './LockedPage';
import { RecordFilters } from './RecordFilters';
import { RecordList } from './RecordList';
import { useRecordFilter } from './useRecordFilter';

const FirstRecord = ({ records, sources }) => {
  const { t } = useTranslation('records');
  return (
    <PageScroll>
      <Loaded query={records}>
        {() => (
          <EmptyState art="records" title={t('empty.title')} text={t('empty.text')}>
            <FileSources sources={sources} />
          </EmptyState>
        )}
      </Loaded>
    </PageScroll>
  );
};

export const RecordsPage = ({ navigation: { navigate } }) => {
  const { t } = useTranslation('records');
  const lock = useAppLock(useIsFocused());
  const records = useRecords();
  const { data: members } = useMembersQuery();
  const filter = useRecordFilter(members);
  const [isAdding, setIsAdding] = useState(false);
  const hasAny = useSelector(selectWaitingUploadCount) > 0 || records.data?.length > 0;
  const open = useCallback(recordId => navigate(SCREENS.record, { recordId }), [navigate]);
  useRefreshOnReturn(records);

  // Kept above the lock, which closes on Android while a picker is in front.
  const sources = useFileSources({
    multiple: true,
    onFiles: (files, refused) => {
      stopAdding();
      navigate(SCREENS.upload, { files, refused, memberId: filter.memberId, type: filter.type });
      filter.clear();
    },
  });
  const stopAdding = () => {
    setIsAdding(false);
    sources.clear();
  };

  if (lock.isLocked) return <LockedPage lock={lock} />;
  return (
    <AppFrame
      title={t('title')}
      actions={
        <IconButton icon="addPerson" label={t('family')} onPress={() => navigate(SCREENS.family)} />
      }
      toolbar={
        members && (
          <RecordFilters
            members={members}
            filter={filter}
            hasTypes={hasAny}
            onAddMember={() => navigate(SCREENS.member)}
          />
        )
      }
    >
      {hasAny ? (
        <>
          <RecordList query={records} members={members} filter={filter} onOpen={open} />
          <Button
            kind="filled"
            icon="upload"
            label={t('upload')}
            style={styles.upload}
            onPress={() => setIsAdding(true)}
          />
        </>
      ) : (
        <FirstRecord records={records} sources={sources} />
      )}
      {isAdding && (
        <Sheet title={t('sources.title')} onClose={stopAdding}>
          <FileSources sources={sources} />
        </Sheet>
      )}
    </AppFrame>
  );
};

const styles = StyleSheet.create({
  upload: {
    ...shadows.raised,
    ...leafCorners(56),
    position: 'absolute',
    right: spacing.large,
    bottom: spacing.large,
    minHeight: 56,
    paddingHorizontal: 20,
  },
});

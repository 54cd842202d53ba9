import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { useUploadQueue } from '../../hooks/useRecords';
import { findRecords } from '../../utilities/findRecords';
import { Button } from '../../widgets/Button';
import { EmptyState } from '../../widgets/EmptyState';
import { Stack } from '../../widgets/Layout';
import { QueryProblem } from '../../widgets/Loaded';
import { pageStyles, scrollBehaviour } from '../../widgets/PageScroll';
import { SearchField } from '../../widgets/SearchField';
import { UploadQueue } from '../../widgets/UploadQueue';
import { ListedRecord } from './ListedRecord';

const monthOf = record => record?.date.slice(0, 7);

const ListTop = ({ query, filter }) => {
  const { t } = useTranslation('records');
  return (
    <Stack gap="medium">
      <QueryProblem query={query} />
      <UploadQueue {...useUploadQueue()} />
      {query.data?.length > 0 && (
        <SearchField
          label={t('search')}
          value={filter.search}
          onChange={search => filter.set({ search })}
        />
      )}
    </Stack>
  );
};

/** The upload queue, then the records that pass the filter, in a card for each month. */
export const RecordList = ({ query, members, filter, onOpen }) => {
  const { t } = useTranslation('records', { keyPrefix: 'noMatch' });
  const now = useNow();
  const { memberId, type } = filter;
  const search = useDeferredValue(filter.search);
  const records = useMemo(
    () => findRecords(query.data ?? [], { memberId, type, search }),
    [query.data, memberId, type, search]
  );

  return (
    <FlatList
      {...scrollBehaviour}
      data={records}
      windowSize={5}
      contentContainerStyle={[pageStyles.column, styles.column]}
      ListHeaderComponent={<ListTop query={query} filter={filter} />}
      renderItem={({ item, index }) => (
        <ListedRecord
          record={item}
          members={members}
          now={now}
          opensMonth={monthOf(item) !== monthOf(records[index - 1])}
          closesMonth={monthOf(item) !== monthOf(records[index + 1])}
          onOpen={onOpen}
        />
      )}
      ListEmptyComponent={
        query.data?.length > 0 ? (
          <EmptyState icon="search" tone="neutral" title={t('title')} text={t('text')}>
            <Button label={t('clear')} onPress={filter.clear} />
          </EmptyState>
        ) : null
      }
    />
  );
};

const styles = StyleSheet.create({
  // The last row scrolls clear of the Upload button.
  column: { gap: 0, paddingBottom: 88 },
});

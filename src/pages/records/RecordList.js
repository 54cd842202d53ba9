import { startTransition, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { useSettled } from '../../hooks/useSettled';
import { useUploadQueue } from '../../hooks/useUploadQueue';
import { findRecords } from '../../utilities/findRecords';
import { Button } from '../../widgets/Button';
import { EmptyState } from '../../widgets/EmptyState';
import { Stack } from '../../widgets/Layout';
import { QueryProblem } from '../../widgets/Loaded';
import { pageStyles, scrollBehaviour } from '../../widgets/PageScroll';
import { SearchField } from '../../widgets/SearchField';
import { UploadQueue } from '../../widgets/UploadQueue';
import { useNow } from '../../widgets/useNow';
import { ListedRecord } from './ListedRecord';

const monthOf = record => record?.date.slice(0, 7);

/** Holds what is typed until it settles, so that a keystroke redraws only the field. */
const TitleSearch = ({ filter }) => {
  const { t } = useTranslation('records');
  const [text, setText] = useState(filter.search);
  const search = useSettled(text);
  const onSettled = useEffectEvent(filter.set);

  useEffect(() => {
    startTransition(() => onSettled({ search }));
  }, [search]);

  return <SearchField label={t('search')} value={text} onChange={setText} />;
};

const ListTop = ({ query, filter }) => {
  const queue = useUploadQueue();
  return (
    <Stack gap="medium">
      <QueryProblem query={query} />
      <UploadQueue {...queue} />
      {query.data?.length > 0 && <TitleSearch key={filter.clearings} filter={filter} />}
    </Stack>
  );
};

/** The upload queue, then the records that pass the filter, in a card for each month. */
export const RecordList = ({ query, members, filter, onOpen }) => {
  const { t } = useTranslation('records', { keyPrefix: 'noMatch' });
  const now = useNow();
  const { memberId, type, search } = filter;
  const records = useMemo(
    () => findRecords(query.data ?? [], { memberId, type, search }),
    [query.data, memberId, type, search]
  );

  return (
    <FlatList
      {...scrollBehaviour}
      data={records}
      windowSize={5}
      // Small batches keep each frame short.
      maxToRenderPerBatch={2}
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

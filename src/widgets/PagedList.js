import { useMemo, useState } from 'react';
import { FlatList } from 'react-native';

import { Stack } from './Layout';
import { Awaited, Loaded, QueryProblem, shownData } from './Loaded';
import { pageStyles, scrollBehaviour } from './PageScroll';
import { Skeleton } from './Skeleton';
import { Table } from './Table';

/** The items of an infinite query, or undefined until its first page is there. */
export const useItems = query => {
  const data = shownData(query);
  return useMemo(() => data?.pages.flatMap(page => page.items), [data]);
};

/** List props that fetch the next page at the end, and refresh on a pull. */
const usePaging = query => {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh: async () => {
      setRefreshing(true);
      await query.refetch();
      setRefreshing(false);
    },
    onEndReached: () => query.hasNextPage && !query.isError && query.fetchNextPage(),
    ListFooterComponent: query.isFetchingNextPage ? <Skeleton count={1} /> : null,
  };
};

/** A page's column of cards from an infinite query, under a `header`, with `empty` when there are none. */
export const PagedList = ({ query, header, empty, renderItem, ...list }) => {
  const items = useItems(query);
  const hasTop = header || query.error;
  return (
    <FlatList
      {...scrollBehaviour}
      {...usePaging(query)}
      data={items}
      renderItem={({ item, index }) => renderItem(item, index)}
      contentContainerStyle={pageStyles.column}
      ListHeaderComponent={
        hasTop ? (
          <Stack gap="medium">
            <QueryProblem query={query} />
            {header}
          </Stack>
        ) : null
      }
      ListEmptyComponent={items ? empty : <Awaited query={query} />}
      {...list}
    />
  );
};

/** The same, as a Table. */
export const PagedTable = ({ query, empty, ...table }) => {
  const items = useItems(query);
  const paging = usePaging(query);
  return (
    <Loaded query={query}>
      {() => (items.length > 0 ? <Table rows={items} {...paging} {...table} /> : empty)}
    </Loaded>
  );
};

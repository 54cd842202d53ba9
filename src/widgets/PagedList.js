import { FlatList } from 'react-native';

import { Stack } from './Layout';
import { Awaited, QueryProblem } from './Loaded';
import { pageStyles, scrollBehaviour } from './PageScroll';
import { useItems } from './useItems';
import { usePaging } from './usePaging';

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

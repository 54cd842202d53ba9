import { Loaded } from './Loaded';
import { PageScroll } from './PageScroll';
import { Table } from './Table';
import { useItems } from './useItems';
import { usePaging } from './usePaging';

/** A Table of an infinite query, with `empty` when it has no rows. */
export const PagedTable = ({ query, empty, ...table }) => {
  const items = useItems(query);
  const paging = usePaging(query);
  return (
    <Loaded query={query}>
      {() =>
        items.length > 0 ? (
          <Table rows={items} {...paging} {...table} />
        ) : (
          <PageScroll>{empty}</PageScroll>
        )
      }
    </Loaded>
  );
};

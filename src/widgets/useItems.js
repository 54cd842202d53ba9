import { useMemo } from 'react';

import { shownData } from '../utilities/shownData';

/** The items of an infinite query, or undefined until its first page is there. */
export const useItems = query => {
  const data = shownData(query);
  return useMemo(() => data?.pages.flatMap(page => page.items), [data]);
};

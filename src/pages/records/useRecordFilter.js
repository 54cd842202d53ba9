import { useState } from 'react';

const EVERYTHING = { memberId: null, type: null, search: '' };

export const useRecordFilter = members => {
  const [filter, setFilter] = useState({ ...EVERYTHING, clearings: 0 });
  return {
    ...filter,
    // The chosen member may have been deleted since.
    memberId: members?.find(({ id }) => id === filter.memberId)?.id ?? null,
    set: changes => setFilter(current => ({ ...current, ...changes })),
    clear: () => setFilter(({ clearings }) => ({ ...EVERYTHING, clearings: clearings + 1 })),
  };
};

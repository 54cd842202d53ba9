import { useState } from 'react';

import { useSettled } from './useSettled';

/** The props of a SearchField, and the `q` to ask the server for. */
export const useSearch = label => {
  const [value, onChange] = useState('');
  return { search: { label, value, onChange }, q: useSettled(value.trim()) };
};

import { weakMapMemoize } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';

import { formattersFor } from './formatters';

// One set serves every component, since a long list mounts several for each row.
const sharedFormatters = weakMapMemoize(formattersFor);

/** Money, dates, names and problems, in the current language. */
export const useFormat = () => {
  const { i18n } = useTranslation();
  return sharedFormatters(i18n, i18n.language);
};

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formattersFor } from './formatters';

/** Money, dates, names and problems, in the current language. */
export const useFormat = () => {
  const { i18n } = useTranslation();
  const { language } = i18n;
  return useMemo(() => formattersFor(i18n, language), [i18n, language]);
};

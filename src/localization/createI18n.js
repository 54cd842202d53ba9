import { createInstance } from 'i18next';

import { en } from './en';
import { hi } from './hi';

/** Strings by area. A key that an area lacks is looked up in `common`, and then reported. */
export const createI18n = ({ language, onMissing }) => {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en, hi },
    defaultNS: 'common',
    fallbackNS: 'common',
    initAsync: false,
    // React shows values as text already.
    interpolation: { escapeValue: false },
    saveMissing: true,
    missingKeyHandler: (languages, area, key) => onMissing(new Error(`No string ${area}:${key}`)),
  });
  return i18n;
};

import { readFileSync } from 'node:fs';

/** Gives `t('area:key', values)`, the app's own string in a language. */
export const wordsIn = language => (name, values) => {
  const [area, key] = name.split(':');
  const strings = JSON.parse(
    readFileSync(new URL(`../../../src/localization/${language}/${area}.json`, import.meta.url))
  );
  const text = key.split('.').reduce((group, part) => group[part], strings);
  return text.replace(/{{(\w+)}}/g, (_, value) => values[value]);
};

import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { NOTICE_KINDS } from '../../rules/notices.js';

const folderOf = language => new URL(`../../src/localization/${language}/`, import.meta.url);

const flatten = (value, key) =>
  typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, inner]) => flatten(inner, `${key}.${name}`));

const stringsOf = language =>
  Object.fromEntries(
    readdirSync(folderOf(language))
      .filter(file => file.endsWith('.json'))
      .flatMap(file =>
        flatten(
          JSON.parse(readFileSync(new URL(file, folderOf(language)))),
          file.replace('.json', '')
        )
      )
  );

const [en, hi] = ['en', 'hi'].map(stringsOf);

// English may spell a count of one as a word.
const valuesIn = text => [...new Set(text.match(/{{(?!count)\w+/g))].sort();
const hasEnglishWords = text => /[a-z]{3}/.test(text.replace(/{{.*?}}|<.*?>/g, ''));

test('English and Hindi have the same strings, filled with the same values', () => {
  assert.deepEqual(Object.keys(hi).sort(), Object.keys(en).sort());
  for (const key of Object.keys(en)) assert.deepEqual(valuesIn(hi[key]), valuesIn(en[key]), key);
});

test('no Hindi string is empty or left in English', () => {
  const isLeft = key =>
    !hi[key] || (hasEnglishWords(hi[key]) && !/\p{Script=Devanagari}/u.test(hi[key]));
  assert.deepEqual(Object.keys(hi).filter(isLeft), []);
});

test('the app has words for every kind of notice', () => {
  assert.deepEqual(
    Object.keys(NOTICE_KINDS).filter(kind => !en[`notices.kinds.${kind}.title`]),
    []
  );
});

import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

import { wordsOf } from '../../../rules/words.js';

const list = readFileSync(new URL('controlled-substances.csv', import.meta.url), 'utf8');
const { data } = Papa.parse(list, { header: true, skipEmptyLines: true });
const CONTROLLED = new RegExp(`^(${data.map(({ substance }) => substance).join('|')})`);

/** How a medicine may be sold. A controlled substance is `counter_only` whatever its file says. */
export const saleFor = ({ name, salt, sale }) =>
  wordsOf(`${name} ${salt ?? ''}`).some(word => CONTROLLED.test(word))
    ? 'counter_only'
    : (sale ?? 'prescription');

import { Problem } from '../../../rules/Problem.js';
import { decodeCursor, pageOf } from '../../database/paging.js';
import { firstWhere } from './firstWhere.js';
import { hasItem } from './itemSet.js';
import { matchItems } from './matchItems.js';
import { readingsOf } from './readings.js';
import { COSTS } from './terms.js';

const NAME_LENGTHS = 256;

/** What was typed before what was corrected; then what is in stock, the closest, and the shortest name. */
const rankOf = (cost, isStocked, nameLength) => {
  const group = Math.floor(cost / COSTS.longerNumber) * 2 + (isStocked ? 0 : 1);
  return (group * COSTS.longerNumber + (cost % COSTS.longerNumber)) * NAME_LENGTHS + nameLength;
};

/** The cursor names an id, not an item's number, so it holds across imports and servers. */
const keyAfter = (index, after) => {
  if (!after) return -1;
  const [rank, id] = decodeCursor(after, 2);
  const item = typeof id === 'string' ? index.ids.itemOf(id) : undefined;
  if (Number.isInteger(rank) && item !== undefined) return rank * index.size + item;
  throw new Problem('bad_input', { cause: 'after belongs to another list' });
};

const keepIfAmongLeast = (keys, key, count) => {
  if (keys.length === count && key > keys[count - 1]) return;
  keys.splice(
    firstWhere(0, keys.length, at => keys[at] > key),
    0,
    key
  );
  if (keys.length > count) keys.pop();
};

/**
 * One page of the ids that match `q`, with the `stocked` set first and nothing outside `within`.
 * Every match is ranked, however many there are. A blank `q` lists everything by name. The first
 * `exactCount` ids match as typed; the rest are guesses.
 */
export const findPage = (index, { q = '', after, limit }, { stocked, within }) => {
  const { size, words, nameLengths, ids } = index;
  const isBlank = q.trim() === '';
  const lastKey = keyAfter(index, after);
  const keys = [];
  let matchCount = 0;

  const consider = (item, cost) => {
    if (within && !hasItem(within, item)) return;
    matchCount += 1;
    const key = rankOf(cost, hasItem(stocked, item), isBlank ? 0 : nameLengths[item]) * size + item;
    if (key > lastKey) keepIfAmongLeast(keys, key, limit + 1);
  };

  // In the order of their names, nothing can outrank a page of stocked items.
  const firstUnstocked = rankOf(0, false, 0) * size;
  const isSettled = () => keys.length > limit && keys[limit] < firstUnstocked;
  if (isBlank) for (let item = 0; item < size && !isSettled(); item += 1) consider(item, 0);

  let firstGuess = rankOf(COSTS.typo, true, 0) * size;
  for (const { readings, isGuess } of readingsOf(words, q)) {
    if (isGuess) firstGuess = 0;
    matchItems(index, readings, consider);
    if (matchCount > 0) break;
  }

  const idOf = key => ids.idOf(key % size);
  const { items, next } = pageOf(keys, limit, key => [Math.floor(key / size), idOf(key)]);
  return { ids: items.map(idOf), next, exactCount: items.filter(key => key < firstGuess).length };
};

import { closedUp, wordsOf } from '../../../rules/words.js';
import { openCatalogue, readCatalogue } from '../../queries/catalogues.js';
import { createIdTable } from './idTable.js';
import { inverted, linkTo, packLists, placeOf, targetOf } from './links.js';
import { createWordTree } from './wordTree.js';

const PLACES = { startOfName: 0, name: 1, details: 2 };

/** Each word that finds an item, with the best place that it stands in. */
const placedWords = ({ name, details }) => {
  const places = new Map();
  for (const spelling of new Set([details, closedUp(details)])) {
    wordsOf(spelling).forEach(word => places.set(word, PLACES.details));
  }
  for (const spelling of new Set([name, closedUp(name)])) {
    const words = wordsOf(spelling);
    words.forEach(word => places.set(word, word === words[0] ? PLACES.startOfName : PLACES.name));
  }
  return places;
};

/** Each item's id and words. A word's number here is its place in `arrivals`. */
const readItems = async (tx, catalogue) => {
  const size = await openCatalogue(tx, catalogue);
  const ids = createIdTable(size);
  const [counts, nameLengths] = [new Uint16Array(size), new Uint8ClampedArray(size)];
  const arrivals = new Map();
  const arrivalOf = word => arrivals.get(word) ?? arrivals.set(word, arrivals.size).size - 1;
  const linkParts = [];

  for (let item = 0; item < size;) {
    const links = [];
    for (const row of await readCatalogue(tx)) {
      placedWords(row).forEach((place, word) => {
        links.push(linkTo(arrivalOf(word), place));
        counts[item] += 1;
      });
      nameLengths[item] = row.name.length;
      ids.set(item, row.id);
      item += 1;
    }
    linkParts.push(new Uint32Array(links));
  }
  return { size, ids, nameLengths, arrivals, counts, linkParts };
};

/**
 * A catalogue's words, and which items have them. Items are numbered in the order of their names
 * and words alphabetically. Names and MRPs are not kept: they are read afresh for each page.
 */
export const buildIndex = async (database, catalogue) => {
  const { size, ids, nameLengths, arrivals, counts, linkParts } = await database.transaction(tx =>
    readItems(tx, catalogue)
  );
  const words = [...arrivals.keys()].sort();
  const numbers = new Uint32Array(words.length);
  words.forEach((word, number) => (numbers[arrivals.get(word)] = number));
  const wordsByItem = packLists(counts, linkParts, link =>
    linkTo(numbers[targetOf(link)], placeOf(link))
  );

  return {
    size,
    ids,
    words: createWordTree(words),
    wordsByItem,
    itemsByWord: inverted(wordsByItem, words.length),
    nameLengths,
    // Working space for one search at a time.
    scratch: { items: new Uint32Array(size), costs: new Uint32Array(size) },
  };
};

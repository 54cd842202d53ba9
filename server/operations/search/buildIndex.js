import { closedUp, wordsOf } from '../../../rules/words.js';
import { scanCatalogue } from '../../queries/catalogues.js';
import { firstWhere } from './firstWhere.js';
import { inverted, linkTo, packLists, placeOf, targetOf } from './links.js';

const ID_LENGTH = 36;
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

const idLookups = (ids, idRanks) => {
  const byId = new Uint32Array(idRanks.length);
  idRanks.forEach((rank, item) => (byId[rank] = item));
  const idOf = item => ids.slice(item * ID_LENGTH, (item + 1) * ID_LENGTH);
  const itemOf = id => {
    const item = byId[firstWhere(0, byId.length, rank => idOf(byId[rank]) >= id)];
    return idOf(item) === id ? item : undefined;
  };
  return { idOf, itemOf };
};

/**
 * A catalogue's words, and which items have them. Items are numbered in the order of their names
 * and words alphabetically. Names and prices are not kept: they are read afresh for each page.
 */
export const buildIndex = async (database, catalogue) => {
  const arrivals = new Map();
  const arrivalOf = word => arrivals.get(word) ?? arrivals.set(word, arrivals.size).size - 1;
  const [idParts, linkParts, counts, nameLengths, idRanks] = [[], [], [], [], []];

  await database.transaction(tx =>
    scanCatalogue(tx, catalogue, rows => {
      const links = [];
      for (const row of rows) {
        const places = placedWords(row);
        places.forEach((place, word) => links.push(linkTo(arrivalOf(word), place)));
        counts.push(places.size);
        nameLengths.push([...places.values()].filter(place => place < PLACES.details).length);
        idRanks.push(row.idRank);
      }
      linkParts.push(new Uint32Array(links));
      idParts.push(rows.map(({ id }) => id).join(''));
    })
  );

  const words = [...arrivals.keys()].sort();
  const numbers = new Uint32Array(words.length);
  words.forEach((word, number) => (numbers[arrivals.get(word)] = number));
  const wordsByItem = packLists(counts, linkParts, link =>
    linkTo(numbers[targetOf(link)], placeOf(link))
  );

  return {
    size: counts.length,
    words,
    wordsByItem,
    itemsByWord: inverted(wordsByItem, words.length),
    nameLengths: new Uint8ClampedArray(nameLengths),
    // Working space for one search at a time.
    scratch: { items: new Uint32Array(counts.length), costs: new Uint32Array(counts.length) },
    ...idLookups(idParts.join(''), idRanks),
  };
};

import { sumOf } from '../../../rules/pricing.js';
import { placeOf, targetOf } from './links.js';
import { COSTS } from './terms.js';

/** The least that a term costs in one item; Infinity if the item has none of its words. */
const costIn = ({ starts, links }, item, term) => {
  let least = Infinity;
  for (let at = starts[item]; at < starts[item + 1]; at += 1) {
    const word = targetOf(links[at]);
    for (const { from, to, cost } of term) {
      if (word >= from && word < to)
        least = Math.min(least, cost + placeOf(links[at]) * COSTS.place);
    }
  }
  return least;
};

/** Walks the items of the rarest term, so a common word beside it costs nothing and loses nothing. */
const matchReading = ({ itemsByWord: { starts, links }, wordsByItem }, reading, take) => {
  const countOf = term => sumOf(term, ({ from, to }) => starts[to] - starts[from]);
  const [rarest = [], ...others] = reading.toSorted((a, b) => countOf(a) - countOf(b));

  for (const { from, to, cost } of rarest) {
    for (let at = starts[from]; at < starts[to]; at += 1) {
      const item = targetOf(links[at]);
      let total = cost + placeOf(links[at]) * COSTS.place;
      for (let n = 0; n < others.length && total < Infinity; n += 1) {
        total += costIn(wordsByItem, item, others[n]);
      }
      if (total < Infinity) take(item, total);
    }
  }
};

/** Calls `take(item, cost)` once for every item that fits a reading, with its least cost. */
export const matchItems = (index, readings, take) => {
  // A cost is kept plus one, so that zero can mean "not seen".
  const { items, costs } = index.scratch;
  let count = 0;
  const note = (item, cost) => {
    if (costs[item] === 0) items[count++] = item;
    if (costs[item] === 0 || cost < costs[item]) costs[item] = cost + 1;
  };
  readings.forEach(reading => matchReading(index, reading, note));

  for (let n = 0; n < count; n += 1) {
    take(items[n], costs[items[n]] - 1);
    costs[items[n]] = 0;
  }
};

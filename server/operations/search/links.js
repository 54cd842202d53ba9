/**
 * Many short lists in two typed arrays: list `n` is `links` from `starts[n]` up to `starts[n + 1]`.
 * A link is the number of a word or of an item, with the word's place in that item in two bits.
 */
export const linkTo = (target, place) => (target << 2) | place;
export const targetOf = link => link >>> 2;
export const placeOf = link => link & 3;

const emptyLists = counts => {
  const starts = new Uint32Array(counts.length + 1);
  counts.forEach((count, n) => (starts[n + 1] = starts[n] + count));
  return { starts, links: new Uint32Array(starts.at(-1)) };
};

/** Lists of these lengths, filled in order from `parts` through `convert`. */
export const packLists = (counts, parts, convert) => {
  const lists = emptyLists(counts);
  let at = 0;
  for (const part of parts) part.forEach(link => (lists.links[at++] = convert(link)));
  return lists;
};

/** The same links the other way round: from each item's words to each word's items. */
export const inverted = ({ starts, links }, targetCount) => {
  const counts = new Uint32Array(targetCount);
  links.forEach(link => (counts[targetOf(link)] += 1));

  const lists = emptyLists(counts);
  const ends = lists.starts.slice();
  for (let source = 0; source < starts.length - 1; source += 1) {
    for (let at = starts[source]; at < starts[source + 1]; at += 1) {
      lists.links[ends[targetOf(links[at])]++] = linkTo(source, placeOf(links[at]));
    }
  }
  return lists;
};

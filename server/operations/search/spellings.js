/** Look-ups in a sorted list of words, where those that begin alike are one span, `{ from, to }`. */
import { firstWhere } from './firstWhere.js';

/** The words that begin with `start`, or null. `isWhole` says that the first is `start` itself. */
export const spanOf = (words, start, within = { from: 0, to: words.length }) => {
  const from = firstWhere(within.from, within.to, i => words[i] >= start);
  if (from === within.to || !words[from].startsWith(start)) return null;

  const to = firstWhere(from, within.to, i => !words[i].startsWith(start));
  return { from, to, isWhole: words[from] === start };
};

const isSameAs = a => b => a.from === b.from && a.to === b.to && a.isWhole === b.isWhole;

/** The spans that `typed` would begin with one letter removed, swapped, replaced or added. */
export const spansOneTypoFrom = (words, typed) => {
  const spans = [];
  let within = spanOf(words, '');

  // Only letters that some word has at that place are tried, so this works in any script.
  for (let at = 0; within && at <= typed.length; at += 1) {
    const [head, rest] = [typed.slice(0, at), typed.slice(at)];
    spans.push(spanOf(words, head + rest.slice(1), within));
    if (rest.length > 1)
      spans.push(spanOf(words, head + rest[1] + rest[0] + rest.slice(2), within));

    for (let from = within.from + Number(within.isWhole); from < within.to;) {
      const longerHead = words[from].slice(0, at + 1);
      const branch = spanOf(words, longerHead, { from, to: within.to });
      spans.push(
        spanOf(words, longerHead + rest.slice(1), branch),
        spanOf(words, longerHead + rest, branch)
      );
      from = branch.to;
    }
    within = spanOf(words, typed.slice(0, at + 1), within);
  }

  // Several edits lead to one span, or back to `typed`, whose span `within` now is.
  const isNew = span => span && !(within && span.from >= within.from && span.to <= within.to);
  return spans.filter(isNew).filter((span, at, all) => all.findIndex(isSameAs(span)) === at);
};

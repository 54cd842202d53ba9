import { ROOT } from './wordTree.js';

/** The span of the words that begin with `start`, or null. */
export const spanOf = (words, start) => {
  const node = words.follow(ROOT, start);
  return node === null ? null : words.spanAt(node);
};

/** The spans that `typed` would begin with one letter removed, swapped, replaced or added. */
export const spansOneTypoFrom = (words, typed) => {
  const reached = new Set();
  const follow = (node, text) => {
    const end = words.follow(node, text);
    if (end !== null) reached.add(end);
  };

  // Only letters that some word has at that place are tried, so this works in any script.
  for (let at = 0, head = ROOT; head !== null && at < typed.length; at += 1) {
    const [rest, tail] = [typed.slice(at), typed.slice(at + 1)];
    follow(head, tail);
    if (tail) follow(head, tail[0] + typed[at] + tail.slice(1));
    words.eachChild(head, child => {
      follow(child, tail);
      follow(child, rest);
    });
    head = words.follow(head, typed[at]);
  }

  // Some edits lead back to the words that `typed` itself begins.
  const own = spanOf(words, typed);
  const isOwn = ({ from, to }) => own && from >= own.from && to <= own.to;
  return [...reached].map(words.spanAt).filter(span => !isOwn(span));
};

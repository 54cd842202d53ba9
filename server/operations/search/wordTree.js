import { firstWhere } from './firstWhere.js';

export const ROOT = 0;

const countNodes = words =>
  words.reduce((count, word, n) => {
    let shared = 0;
    while (shared < word.length && word[shared] === words[n - 1]?.[shared]) shared += 1;
    return count + word.length - shared;
  }, 1);

/** Nodes are numbered level by level, so the children of one end where those of the next begin. */
const layOut = words => {
  const count = countNodes(words);
  const [letters, depths] = [new Uint16Array(count), new Uint16Array(count)];
  const [froms, tos] = [new Uint32Array(count), new Uint32Array(count).fill(words.length)];
  const children = new Uint32Array(count + 1).fill(count);

  for (let node = ROOT, child = 1; node < count; node += 1) {
    const depth = depths[node];
    const letterOf = n => words[n].charCodeAt(depth);
    children[node] = child;
    let from = froms[node] + Number(words[froms[node]]?.length === depth);
    for (; from < tos[node]; from = tos[child++]) {
      [letters[child], depths[child], froms[child]] = [letterOf(from), depth + 1, from];
      tos[child] = firstWhere(from, tos[node], n => letterOf(n) > letters[child]);
    }
  }
  return { letters, depths, froms, tos, children };
};

/** A sorted list of words as a trie. A node is a beginning, and its words are one span of the list. */
export const createWordTree = words => {
  const { letters, depths, froms, tos, children } = layOut(words);

  const childOf = (node, letter) => {
    for (let child = children[node]; child < children[node + 1]; child += 1) {
      if (letters[child] === letter) return child;
    }
    return null;
  };

  return {
    at: number => words[number],
    eachChild: (node, visit) => {
      for (let child = children[node]; child < children[node + 1]; child += 1) visit(child);
    },
    /** Where some more letters lead from a node, or null. */
    follow: (start, text) => {
      let node = start;
      for (let at = 0; node !== null && at < text.length; at += 1) {
        node = childOf(node, text.charCodeAt(at));
      }
      return node;
    },
    /** `isWhole` says that the span's first word is the beginning itself. */
    spanAt: node => {
      const [from, to] = [froms[node], tos[node]];
      return { from, to, isWhole: words[from].length === depths[node] };
    },
  };
};

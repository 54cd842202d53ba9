import { firstWhere } from './firstWhere.js';

const ITEMS_A_BLOCK = 512;

/**
 * A partner's lines, `[id, mrpPaise, discountPct]`, in the order of their items. An MRP of zero
 * stands for the catalogue's. `starts` says where each block of items begins.
 */
export const packShelf = ({ ids, size }, lines) => {
  const itemsByLine = lines.map(([id]) => ids.itemOf(id));
  const order = [...lines.keys()]
    .filter(line => itemsByLine[line] !== undefined)
    .sort((a, b) => itemsByLine[a] - itemsByLine[b]);
  const items = new Uint32Array(order.map(line => itemsByLine[line]));

  return {
    items,
    mrps: new Uint32Array(order.map(line => lines[line][1] ?? 0)),
    discounts: new Uint8Array(order.map(line => lines[line][2])),
    starts: Uint32Array.from({ length: Math.ceil(size / ITEMS_A_BLOCK) }, (_, block) =>
      firstWhere(0, items.length, line => items[line] >= block * ITEMS_A_BLOCK)
    ),
  };
};

/** An item's place on a shelf, or null. */
export const lineOf = ({ items, starts }, item) => {
  let line = starts[Math.floor(item / ITEMS_A_BLOCK)];
  while (items[line] < item) line += 1;
  return items[line] === item ? line : null;
};

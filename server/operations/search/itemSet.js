/** The items of these lists, at one bit for each item of the index. */
export const itemSetOf = ({ size }, lists) => {
  const set = new Uint8Array(Math.ceil(size / 8));
  for (const list of lists) list.forEach(item => (set[item >> 3] |= 1 << (item & 7)));
  return set;
};

export const hasItem = (set, item) => (set[item >> 3] & (1 << (item & 7))) !== 0;

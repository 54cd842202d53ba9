import { firstWhere } from './firstWhere.js';

const ID_BYTES = 16;

const hexOf = id => id.replaceAll('-', '');

/** Items' ids, kept as bytes. They come back without hyphens, which PostgreSQL reads just as well. */
export const createIdTable = size => {
  const bytes = Buffer.alloc(size * ID_BYTES);
  const itemsById = new Uint32Array(size);
  const sought = Buffer.alloc(ID_BYTES);
  const compareWith = item => sought.compare(bytes, item * ID_BYTES, (item + 1) * ID_BYTES);

  return {
    /** `idRank` is the id's place among all the ids, from 0. */
    set: (item, { id, idRank }) => {
      bytes.write(hexOf(id), item * ID_BYTES, 'hex');
      itemsById[idRank] = item;
    },
    idOf: item => bytes.toString('hex', item * ID_BYTES, (item + 1) * ID_BYTES),
    itemOf: id => {
      if (sought.write(hexOf(id), 'hex') < ID_BYTES) return undefined;
      const item = itemsById[firstWhere(0, size, rank => compareWith(itemsById[rank]) <= 0)];
      return item !== undefined && compareWith(item) === 0 ? item : undefined;
    },
  };
};

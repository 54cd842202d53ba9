const ID_BYTES = 16;
const ID_WORDS = 4;
const EMPTY = -1;

// Fibonacci hashing, which scatters ids that differ only a little.
const mix = (hash, word) => Math.imul(hash ^ (hash >>> 15) ^ word, 0x9e3779b1) >>> 0;

/**
 * Items' ids, kept as bytes in a hash table, at a fifth of the memory of a Map. They come back
 * without hyphens, which PostgreSQL reads just as well.
 */
export const createIdTable = size => {
  const [words, sought] = [new Uint32Array(size * ID_WORDS), new Uint32Array(ID_WORDS)];
  const [bytes, soughtBytes] = [Buffer.from(words.buffer), Buffer.from(sought.buffer)];
  const buckets = new Int32Array(2 * size + 1).fill(EMPTY);

  const isSought = item => sought.every((word, at) => word === words[item * ID_WORDS + at]);

  /** The bucket that holds an id's item, or else the empty one where it belongs. */
  const seek = id => {
    sought.fill(0);
    soughtBytes.write(id.replaceAll('-', ''), 'hex');
    let bucket = sought.reduce(mix, 0) % buckets.length;
    while (buckets[bucket] !== EMPTY && !isSought(buckets[bucket])) {
      bucket = (bucket + 1) % buckets.length;
    }
    return bucket;
  };

  return {
    set: (item, id) => {
      buckets[seek(id)] = item;
      words.set(sought, item * ID_WORDS);
    },
    idOf: item => bytes.toString('hex', item * ID_BYTES, (item + 1) * ID_BYTES),
    itemOf: id => {
      const item = buckets[seek(id)];
      return item === EMPTY ? undefined : item;
    },
  };
};

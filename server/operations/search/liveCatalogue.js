import DataLoader from 'dataloader';

import { indiaDate } from '../../../rules/time.js';
import { listShelf, readRevisions } from '../../queries/catalogues.js';
import { listSellers } from '../../queries/sellers.js';
import { buildIndex } from './buildIndex.js';
import { itemSetOf } from './itemSet.js';
import { createMarket } from './market.js';
import { packShelf } from './shelf.js';

/** Gives `keep(key, revision, load)`, which loads again only for a later revision or after a failure. */
const createKeeper = () => {
  const kept = new Map();
  return (key, revision, load) => {
    if (kept.get(key)?.revision >= revision) return kept.get(key).value;
    const value = load();
    kept.set(key, { revision, value });
    value.catch(() => kept.get(key)?.value === value && kept.delete(key));
    return value;
  };
};

const memories = new WeakMap();

/** What this process remembers of one database. Searches that arrive together share one check. */
const memoryOf = database => {
  if (!memories.has(database)) {
    const readForAll = async keys => Array(keys.length).fill(await readRevisions(database));
    memories.set(database, {
      keep: createKeeper(),
      check: new DataLoader(readForAll, { cache: false }),
    });
  }
  return memories.get(database);
};

/**
 * A catalogue as it is now: its `index`, a partner's `shelf` and a city's `market`. Each call asks
 * the database what has changed, so nothing that it gives is older than the request.
 */
export const liveCatalogue = async ({ database, clock }, catalogue) => {
  const memory = memoryOf(database);
  const revisions = await memory.check.load(catalogue);
  // Shelves and markets hold the index's item numbers, so they go when it does.
  const { index, keep } = await memory.keep(catalogue, revisions[catalogue.table], async () => ({
    index: await buildIndex(database, catalogue),
    keep: createKeeper(),
  }));

  const loadShelf = async ({ id }) =>
    packShelf(index, await listShelf(database, catalogue, id, true));

  const loadMarket = async place => {
    const sellers = await listSellers(database, catalogue.sellerType, place);
    for (const seller of sellers) {
      seller.shelf = await keep(seller.id, seller.revision, () => loadShelf(seller));
    }
    return createMarket(index, sellers);
  };

  return {
    index,
    shelf: async (partnerId, available) => {
      const lines = await listShelf(database, catalogue, partnerId, available);
      return itemSetOf(index, [lines.flatMap(([id]) => index.ids.itemOf(id) ?? [])]);
    },
    market: async cityId => {
      // Licences lapse at midnight, so each day has markets of its own.
      const today = indiaDate(clock.now());
      const keepToday = await keep('markets', Date.parse(today), async () => createKeeper());
      return keepToday(`${today} ${cityId}`, revisions.sellers, () =>
        loadMarket({ cityId, today })
      );
    },
  };
};

import {
  arrayOf,
  boolean,
  id,
  integer,
  listOf,
  output,
  paging,
  searchText,
  string,
} from '../../http/schemas.js';

export const searching = { q: searchText, ...paging };

export const offers = arrayOf(
  output({
    partnerId: id,
    partnerName: string,
    mrpPaise: integer,
    discountPct: integer,
    pricePaise: integer,
  })
);

/** `isApproximate`: the item does not match as typed. `partnerCount`: how many sell in the city. */
export const resultsOf = fields =>
  listOf(output({ ...fields, isApproximate: boolean }), { partnerCount: integer });

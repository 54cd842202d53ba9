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

/** `isApproximate`: nothing matched as typed. `partnerCount`: how many sell in the caller's city. */
export const resultsOf = item => listOf(item, { isApproximate: boolean, partnerCount: integer });

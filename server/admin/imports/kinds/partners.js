import { refuse } from '../../Refusal.js';
import { date, dayFirst } from '../cells/dates.js';
import { knownCity } from '../cells/references.js';
import {
  anyPhone,
  choice,
  code,
  flagColumn,
  permitColumn,
  PHONE_ALIASES,
  text,
} from '../cells/text.js';
import { tableKind } from '../mergeRows.js';
import { assertNotSwapped, POSITION_COLUMNS } from '../places.js';

const partnerType = choice(['pharmacy', 'lab', 'hospital', 'clinic'], {
  chemist: 'pharmacy',
  laboratory: 'lab',
});

export const kind = tableKind({
  name: 'partners',
  table: 'partners',
  key: ['code'],
  columns: [
    { heading: 'code', read: code },
    { heading: 'type', read: partnerType },
    { heading: 'name', read: text(200) },
    { heading: 'city', field: 'cityId', prepare: knownCity },
    permitColumn('licence no', 'licenceNo', ['license no', 'licence number', 'license number']),
    { heading: 'address', read: text(500) },
    { heading: 'phone', aliases: PHONE_ALIASES, read: anyPhone },
    ...POSITION_COLUMNS,
    {
      heading: 'licence expiry',
      field: 'licenceExpiry',
      aliases: ['license expiry'],
      optional: true,
      prepare: dayFirst(date),
    },
    { heading: 'locality', optional: true, read: text(100) },
    ...['accredited', 'active', 'offer'].map(flagColumn),
  ],
  defaults: { accredited: false, active: true, offer: true },
  complete: (partner, stored) => {
    assertNotSwapped(partner);
    if (stored && stored.type !== partner.type) {
      refuse(`${stored.code} is a ${stored.type}, and a type cannot change: use a new code`);
    }
  },
});

import { choice, code, flagColumn, text } from '../cells/text.js';
import { tableKind } from '../mergeRows.js';

export const kind = tableKind({
  name: 'tests',
  table: 'labTests',
  key: ['code'],
  columns: [
    // NA is sodium.
    { heading: 'code', blank: /^-*$/, read: code },
    { heading: 'name', read: text(200) },
    { heading: 'kind', read: choice(['test', 'scan']) },
    { heading: 'preparation', optional: true, read: text(1000) },
    flagColumn('offer'),
  ],
  defaults: { offer: true },
});

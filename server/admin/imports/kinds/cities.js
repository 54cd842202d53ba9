import { MAX_NAME_LENGTH } from '../../../../rules/accounts.js';
import { listCities } from '../../../queries/cities.js';
import { spelledOneWay, text } from '../cells/text.js';
import { tableKind } from '../mergeRows.js';
import { assertNotSwapped, POSITION_COLUMNS } from '../places.js';

const cityId = async tx =>
  spelledOneWay(
    text(50),
    (await listCities(tx)).map(({ id }) => id)
  );

export const kind = tableKind({
  name: 'cities',
  table: 'cities',
  key: ['id'],
  columns: [
    { heading: 'id', prepare: cityId },
    { heading: 'name', read: text(MAX_NAME_LENGTH) },
    ...POSITION_COLUMNS,
  ],
  complete: assertNotSwapped,
});

import { MAX_ADDRESS_LABEL_LENGTH, MAX_ADDRESS_LINE_LENGTH } from '../../rules/addresses.js';
import { found } from '../../rules/Problem.js';
import {
  changes,
  cityId,
  done,
  id,
  input,
  listOf,
  nullable,
  output,
  string,
  text,
} from '../http/schemas.js';
import { addAddress, editAddress } from '../operations/addresses/saveAddress.js';
import { deleteAddress, listAddresses } from '../queries/addresses.js';

const place = { line: text(MAX_ADDRESS_LINE_LENGTH), cityId, pinCode: text(20) };
const label = nullable(text(MAX_ADDRESS_LABEL_LENGTH));
const address = output({ id, label, ...place, cityName: string });

export const routes = [
  {
    method: 'GET',
    url: '/addresses',
    summary: 'Saved delivery addresses',
    roles: ['patient'],
    response: listOf(address),
    handle: async ({ database }, { caller }) => ({
      items: await listAddresses(database, caller.id),
      next: null,
    }),
  },
  {
    method: 'POST',
    url: '/addresses',
    summary: 'Save an address',
    roles: ['patient'],
    body: input(place, { label }),
    status: 201,
    response: address,
    handle: (context, { caller, body }) => addAddress(context, caller, body),
  },
  {
    method: 'PATCH',
    url: '/addresses/:id',
    summary: 'Change a saved address; past orders keep theirs',
    roles: ['patient'],
    body: changes({ label, ...place }),
    response: address,
    handle: (context, { caller, params, body }) => editAddress(context, caller, params.id, body),
  },
  {
    method: 'DELETE',
    url: '/addresses/:id',
    summary: 'Forget an address',
    roles: ['patient'],
    response: done,
    handle: async ({ database }, { caller, params }) => {
      found(await deleteAddress(database, caller.id, params.id));
      return { ok: true };
    },
  },
];

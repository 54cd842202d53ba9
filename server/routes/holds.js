import { MAX_PRICE_PAISE } from '../../rules/pricing.js';
import { TELE_MODES } from '../../rules/teleconsults.js';
import { boolean, id, input, listOf, oneOf, reason, whole } from '../http/schemas.js';
import { giveUpHold, refreshHold } from '../operations/teleconsults/ownHold.js';
import { placeHold } from '../operations/teleconsults/placeHold.js';
import { findLiveHold } from '../queries/holds.js';
import { hold } from './shapes/hold.js';

const patient = { memberId: id, consent: { ...boolean, const: true } };
// `pricePaise` is the fee that the user was shown.
const choices = {
  mode: oneOf(TELE_MODES),
  reason,
  useWallet: boolean,
  pricePaise: whole(1, MAX_PRICE_PAISE),
};

export const routes = [
  {
    method: 'POST',
    url: '/holds',
    summary: 'Hold a teleconsult slot; paying at payUrl makes the appointment',
    roles: ['patient'],
    body: input({ slotId: id, ...patient }, choices),
    status: 201,
    response: hold,
    handle: (context, { caller, body }) => placeHold(context, caller, body),
  },
  {
    method: 'POST',
    url: '/doctors/:id/holds',
    summary: 'Hold a teleconsult that starts at once, with a doctor who is available now',
    roles: ['patient'],
    body: input(patient, choices),
    status: 201,
    response: hold,
    handle: (context, { caller, params, body }) =>
      placeHold(context, caller, { ...body, doctorId: params.id }),
  },
  {
    method: 'GET',
    url: '/holds',
    summary: 'The caller’s unpaid hold, if there is one',
    roles: ['patient'],
    response: listOf(hold),
    handle: async ({ database }, { caller }) => ({
      items: [await findLiveHold(database, caller.id)].filter(Boolean),
      next: null,
    }),
  },
  {
    method: 'GET',
    url: '/holds/:id',
    summary: 'A hold, after checking its payment',
    roles: ['patient'],
    response: hold,
    handle: (context, { caller, params }) => refreshHold(context, caller, params.id),
  },
  {
    method: 'DELETE',
    url: '/holds/:id',
    summary: 'Give up a hold, unless it has been paid for',
    roles: ['patient'],
    response: hold,
    handle: (context, { caller, params }) => giveUpHold(context, caller, params.id),
  },
];

import { ROOM } from '../../rules/teleconsults.js';
import { before, HOUR, SECOND } from '../../rules/time.js';
import { cancelUnattended } from '../operations/teleconsults/cancelUnattended.js';
import { workThrough } from '../operations/workThrough.js';
import { deleteSeatsUnseenSince, listUnattended } from '../queries/calls.js';

export const jobs = [
  {
    name: 'refund teleconsults that the doctor never joined',
    every: 10 * SECOND,
    run: context => {
      const startedBefore = before(context.clock.now(), ROOM.closesAfter);
      return workThrough(
        context,
        limit => listUnattended(context.database, { startedBefore, limit }),
        appointment => cancelUnattended(context, appointment)
      );
    },
  },
  {
    name: 'clear the call seats of killed processes',
    every: HOUR,
    run: ({ database, clock }) => deleteSeatsUnseenSince(database, before(clock.now(), HOUR)),
  },
];

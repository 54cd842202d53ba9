import { Problem } from '../../rules/Problem.js';
import { SILENCE_LIMIT } from '../../rules/signalling.js';
import { before } from '../../rules/time.js';
import { addSwitchboard } from '../calls/switchboard.js';
import { ANYONE } from '../http/guardRoutes.js';
import { arrayOf, id, instant, listOf, output, string } from '../http/schemas.js';
import { issueJoinToken } from '../operations/teleconsults/joinCall.js';
import { listWaiting } from '../queries/calls.js';

const iceServer = output({ urls: arrayOf(string), username: string, credential: string });

export const routes = [
  {
    method: 'POST',
    url: '/appointments/:id/call',
    summary: 'A join token and relay credentials for a teleconsult whose room is open',
    roles: ['patient', 'doctor'],
    response: output({ callRoom: id, joinToken: string, iceServers: arrayOf(iceServer) }),
    handle: (context, { caller, params }) => issueJoinToken(context, caller, params.id),
  },
  {
    method: 'GET',
    url: '/calls/:callRoom',
    summary: 'The signalling WebSocket, whose first message is { joinToken }',
    roles: ANYONE,
    prepare: addSwitchboard,
    options: {
      wsHandler: (socket, { server, params }) => server.attendCall(socket, params.callRoom),
    },
    handle: () => {
      throw new Problem('bad_input', { cause: 'this address takes only a WebSocket' });
    },
  },
  {
    method: 'GET',
    url: '/waiting-patients',
    summary: 'The doctor’s teleconsults whose patient is in the room',
    roles: ['doctor'],
    response: listOf(output({ appointmentId: id, since: instant })),
    handle: async ({ database, clock }, { caller }) => ({
      items: await listWaiting(database, caller.doctorId, before(clock.now(), SILENCE_LIMIT)),
      next: null,
    }),
  },
];

/**
 * Serves the demo data for as long as the process that forked this one stays connected. It sends
 * its address and logins, and answers a phone number with the last code sent to it.
 */
import { loadDemo } from '../../dev/demo/loadDemo.js';
import { TEST_LOGINS } from '../../dev/demo/testLogins.js';
import { CODE } from '../../rules/accounts.js';
import { createTestClock } from '../standIns/clock.js';
import { createWorld } from './createWorld.js';
import { holdSlot, makeTeleconsult, makeTelePair, makeTeleSlot } from './makeTeleconsults.js';

const world = await createWorld({ clock: createTestClock({ ticking: true }) });
process.on('disconnect', world.close);
process.on('message', phone => {
  // So that the same person can sign in again at once.
  world.clock.advance(CODE.resendWait);
  process.send(world.sms.lastTo(phone).details.code);
});

await loadDemo(world);
// The demo has no open room and no unpaid hold, so two more people bring those.
const { patient, doctor } = await makeTelePair(world);
const call = await makeTeleconsult(world, { patient, doctor });
const hold = await holdSlot(patient, await makeTeleSlot(world, doctor, { inMinutes: 300 }));

const { host, port, publicUrl } = world.settings;
await world.server.listen({ host, port });
process.send({
  apiUrl: publicUrl,
  logins: {
    ...TEST_LOGINS,
    caller: { phone: patient.phone, call, hold },
    callee: { phone: doctor.user.phone, call },
  },
});

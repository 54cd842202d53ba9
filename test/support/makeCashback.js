import { after, MINUTE } from '../../rules/time.js';
import { creditCashback } from '../../server/operations/wallet/creditCashback.js';
import { insertRow, makeDoctor } from './make.js';

/** A completed visit and its cash back: ₹200 that can be spent now, unless told otherwise. */
export const makeCashback = async (
  world,
  patient,
  { start = world.clock.now(), cashbackPaise = 20000 } = {}
) => {
  const createdAt = world.clock.now();
  const visit = await insertRow(world, 'appointments', {
    userId: patient.id,
    memberId: patient.memberId,
    doctorId: (await makeDoctor(world)).id,
    kind: 'doctor',
    mode: 'in_person',
    status: 'completed',
    start,
    endsAt: after(start, 15 * MINUTE),
    listedPaise: 60000,
    pricePaise: 60000,
    cashbackPaise,
    createdAt,
  });
  await world.database.transaction(tx => creditCashback(tx, visit, createdAt));
  return visit;
};

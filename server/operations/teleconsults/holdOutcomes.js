/** How a hold ends. The caller has locked its account and its charge. */
import { randomUUID } from 'node:crypto';

import { findTeleDoctor } from '../../queries/availability.js';
import { hasOverlap } from '../../queries/bookings.js';
import { endHold, findHoldByCharge } from '../../queries/holds.js';
import { freeSlot } from '../../queries/slotClaims.js';
import { createAppointment } from '../appointments/createAppointment.js';
import { notify } from '../notices/notify.js';
import { dropInstantSlot } from './availableNow.js';

export const releaseHold = async (tx, charge, at) => {
  const hold = await findHoldByCharge(tx, charge.id);
  await endHold(tx, hold.id, { status: 'released' });
  await freeSlot(tx, hold.slotId);
  if (hold.instant) await dropInstantSlot(tx, hold, at);
};

const book = async (tx, { hold, charge, doctor }, at) => {
  const { userId, memberId, doctorId, slotId, start, endsAt, mode, reason, instant } = hold;
  const appointmentId = await createAppointment(
    tx,
    { id: slotId, start, endsAt, mode },
    {
      kind: 'tele',
      userId,
      memberId,
      doctorId,
      partnerId: doctor.partnerId,
      pricePaise: charge.totalPaise,
      chargeId: charge.id,
      callRoom: randomUUID(),
      reason,
      instant,
    },
    at
  );
  await endHold(tx, hold.id, { status: 'booked', appointmentId });
  const details = { appointmentId, start, amountPaise: charge.totalPaise };
  await notify(tx, { userId, kind: 'teleconsult_booked', details, at });
  if (instant) await notify(tx, { userId: doctor.userId, kind: 'call_ready', details, at });
};

/** Makes the appointment and gives true, unless it can no longer take place. */
export const bookPaidHold = async (tx, charge, at) => {
  const hold = await findHoldByCharge(tx, charge.id);
  const doctor = await findTeleDoctor(tx, hold.doctorId);
  const canTakePlace =
    Boolean(doctor && hold.memberId) && at < hold.endsAt && !(await hasOverlap(tx, hold));

  await (canTakePlace ? book(tx, { hold, charge, doctor }, at) : releaseHold(tx, charge, at));
  return canTakePlace;
};

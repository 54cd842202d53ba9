import { after, before, MINUTE } from '../../../rules/time.js';
import { moveOwnAppointment } from '../../../server/operations/appointments/moveAppointment.js';
import { placeHold } from '../../../server/operations/teleconsults/placeHold.js';
import { recordJoin } from '../../../server/queries/calls.js';
import { findHold } from '../../../server/queries/holds.js';
import { patientNamed, staffMember } from './cast.js';
import { payFor } from './order.js';
import { BOOKED_AHEAD, slotIdAt } from './visit.js';

/** A paid video call with the test doctor, which both attend. */
export const teleconsult = (start, who, reason) =>
  async function* (context) {
    const { database } = context;
    yield before(start, BOOKED_AHEAD);
    const { caller, memberId } = await patientNamed(context, who);
    const doctor = await staffMember(context, 'doctor');
    const slot = { ownerType: 'doctor', ownerId: doctor.doctorId, mode: 'video', start };
    const slotId = await slotIdAt(context, doctor, slot);
    const hold = await placeHold(context, caller, { slotId, memberId, reason });
    await payFor(context, hold);
    const { appointmentId } = await findHold(database, caller.id, hold.id);

    yield before(start, BOOKED_AHEAD - 40 * MINUTE);
    await moveOwnAppointment(context, doctor, appointmentId, { status: 'confirmed' });
    yield start;
    for (const role of ['patient', 'doctor'])
      await recordJoin(database, { appointmentId, role }, start);
    yield after(start, 15 * MINUTE);
    await moveOwnAppointment(context, doctor, appointmentId, { status: 'completed' });
  };

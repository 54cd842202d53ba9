import { after, before, DAY, HOUR, indiaDate, MINUTE } from '../../../rules/time.js';
import { sql } from '../../../server/database/sql.js';
import { bookAppointment } from '../../../server/operations/appointments/bookAppointment.js';
import { moveOwnAppointment } from '../../../server/operations/appointments/moveAppointment.js';
import { markTask } from '../../../server/operations/concierge/workOnVisit.js';
import { sendDocument } from '../../../server/operations/records/sendDocument.js';
import { addSlot } from '../../../server/operations/schedules/changeSlots.js';
import { drawPaper } from '../papers/drawPaper.js';
import { named, patientNamed, staffMember } from './cast.js';

export const BOOKED_AHEAD = 5 * DAY;

/** Weekly hours make no slots in the past, so the desk adds those one by one. */
export const slotIdAt = async (context, desk, slot) =>
  (await context.database.value(sql`
    select id from slots where owner_id = ${slot.ownerId} and start = ${slot.start}`)) ??
  (await addSlot(context, desk, { ...slot, minutes: 15 })).id;

const book = async (context, desk, { start, who, doctor, test }) => {
  const { caller, memberId } = await patientNamed(context, who);
  const owner = test
    ? { ownerType: 'lab', ownerId: desk.partnerId, mode: 'lab' }
    : {
        ownerType: 'doctor',
        ownerId: (await named(context, 'doctors', doctor)).id,
        mode: 'in_person',
      };
  const labTestId = test && (await named(context, 'labTests', test)).id;
  const slotId = await slotIdAt(context, desk, { ...owner, start });
  return bookAppointment(context, caller, { slotId, memberId, labTestId });
};

const finishTask = async (context, { tasks }, type) =>
  markTask(
    context,
    await staffMember(context, 'concierge'),
    tasks.find(task => task.type === type).id,
    'done'
  );

/**
 * A visit to a `doctor` of the test hospital, or for a `test` at the test lab. The desk confirms it
 * unless it is `unanswered`, completes it once it is over, and sends its `paper`.
 */
export const visit = (start, who, { unanswered, paper, ...purpose }) =>
  async function* (context) {
    yield before(start, BOOKED_AHEAD);
    const desk = await staffMember(context, purpose.test ? 'lab' : 'hospital');
    const appointment = await book(context, desk, { start, who, ...purpose });
    const moveTo = status => moveOwnAppointment(context, desk, appointment.id, { status });
    if (unanswered) return;

    yield before(start, BOOKED_AHEAD - 25 * MINUTE);
    await moveTo('confirmed');
    yield before(start, 2 * DAY);
    await finishTask(context, appointment, 'registration');
    yield before(start, 20 * MINUTE);
    await finishTask(context, appointment, 'documentation');
    yield after(start, 30 * MINUTE);
    await moveTo('completed');
    await finishTask(context, appointment, 'bill_payment');
    if (!paper) return;

    yield after(start, HOUR);
    const document = await drawPaper(paper, who, indiaDate(start));
    await sendDocument(context, desk, { ...document, appointmentId: appointment.id });
  };

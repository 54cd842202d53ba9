import { MAX_UNPAID_APPOINTMENTS } from '../../../rules/appointments.js';
import { cashbackFor, priceAfter } from '../../../rules/pricing.js';
import { found, Problem } from '../../../rules/Problem.js';
import { TELE_MODES } from '../../../rules/teleconsults.js';
import { findPatientView } from '../../queries/appointmentViews.js';
import { findBookingFacts } from '../../queries/bookings.js';
import { lockUser } from '../../queries/users.js';
import { createOnce } from '../createOnce.js';
import { claimSlot } from './claimSlot.js';
import { createAppointment } from './createAppointment.js';

const doctorTerms = ({ doctorId, partnerId, feePaise, offer }) => ({
  kind: 'doctor',
  doctorId,
  partnerId,
  pricePaise: feePaise,
  cashbackPaise: cashbackFor({ feePaise, offer }),
});

const labTerms = ({ partnerId, mrpPaise, discountPct }) => ({
  kind: 'lab',
  partnerId,
  listedPaise: mrpPaise,
  pricePaise: priceAfter(mrpPaise, discountPct),
  cashbackPaise: 0,
});

/** `seen` holds whichever of the price and the cash back the user was shown. */
const book = async (tx, { id, userId }, { slotId, memberId, labTestId, ...seen }, at) => {
  const slot = await claimSlot(tx, slotId, at);
  if (TELE_MODES.includes(slot.mode)) throw new Problem('slot_needs_payment');
  if ((slot.mode === 'lab') !== Boolean(labTestId)) throw new Problem('lab_test_mismatch');

  const booking = { userId, memberId, labTestId };
  const facts = found(await findBookingFacts(tx, slot, booking, at));
  if (!facts.partnerId) throw new Problem('not_bookable');
  if (facts.isMemberBusy) throw new Problem('member_busy');
  if (facts.unpaidCount >= MAX_UNPAID_APPOINTMENTS) throw new Problem('too_many_appointments');

  const terms = labTestId ? labTerms(facts) : doctorTerms(facts);
  if (Object.keys(seen).some(name => seen[name] !== terms[name]))
    throw new Problem('terms_changed');
  return createAppointment(tx, slot, { id, ...booking, ...terms }, at);
};

/** Books a visit to a doctor or a lab, which is paid for at the desk. */
export const bookAppointment = async ({ database, clock }, caller, fields) => {
  const id = await database.transaction(async tx => {
    await lockUser(tx, caller.id);
    return createOnce(tx, caller, newId =>
      book(tx, { id: newId, userId: caller.id }, fields, clock.now())
    );
  });
  return findPatientView(database, { id, userId: caller.id });
};

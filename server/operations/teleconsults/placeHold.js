import { found, Problem } from '../../../rules/Problem.js';
import { modesServing } from '../../../rules/schedules.js';
import { holdExpiry, TELE_MODES } from '../../../rules/teleconsults.js';
import { findTeleDoctor } from '../../queries/availability.js';
import { hasOverlap } from '../../queries/bookings.js';
import { findHold, findLiveHold, insertHold } from '../../queries/holds.js';
import { findMember } from '../../queries/members.js';
import { lockUser } from '../../queries/users.js';
import { claimSlot } from '../appointments/claimSlot.js';
import { createOnce } from '../createOnce.js';
import { openCharge } from '../payments/openCharge.js';
import { settleCharge } from '../payments/settleCharge.js';
import { startPayment } from '../payments/startPayment.js';
import { claimInstantSlot } from './availableNow.js';
import { dropHold } from './ownHold.js';

const feeFor = async (tx, slot, { memberId, mode, pricePaise }) => {
  if (!TELE_MODES.includes(slot.mode)) throw new Problem('not_a_tele_slot');
  if (!modesServing(mode).includes(slot.mode)) throw new Problem('audio_only_slot');
  if (await hasOverlap(tx, { ...slot, memberId })) throw new Problem('member_busy');

  const doctor = await findTeleDoctor(tx, slot.ownerId);
  if (!doctor) throw new Problem('not_bookable');
  if (pricePaise && pricePaise !== doctor.teleFeePaise) throw new Problem('terms_changed');
  return doctor.teleFeePaise;
};

/** Claims `slotId`, or a slot starting now with `doctorId`, and opens its charge. Gives the hold's id. */
const openHold = async (tx, userId, wanted, at) => {
  const { slotId, doctorId, memberId, reason, useWallet } = wanted;
  found(await findMember(tx, userId, memberId));
  const slot = await (slotId ? claimSlot(tx, slotId, at) : claimInstantSlot(tx, doctorId, at));

  const mode = wanted.mode ?? slot.mode;
  const totalPaise = await feeFor(tx, slot, { ...wanted, mode });
  const expiresAt = holdExpiry(slot, at);
  const charge = await openCharge(tx, {
    userId,
    purpose: 'teleconsult',
    totalPaise,
    useWallet,
    expiresAt,
    at,
  });
  return insertHold(tx, {
    userId,
    memberId,
    doctorId: slot.ownerId,
    slotId: slot.id,
    start: slot.start,
    endsAt: slot.endsAt,
    mode,
    reason: reason?.trim(),
    instant: !slotId,
    chargeId: charge.id,
    consentedAt: at,
    expiresAt,
  });
};

const answers = (
  hold,
  { slotId, doctorId, memberId, mode = hold.mode, reason, useWallet, pricePaise = hold.pricePaise },
  now
) =>
  now < hold.expiresAt &&
  (slotId ? slotId === hold.slotId : hold.instant && doctorId === hold.doctorId) &&
  memberId === hold.memberId &&
  mode === hold.mode &&
  pricePaise === hold.pricePaise &&
  (reason?.trim() ?? null) === hold.reason &&
  Boolean(useWallet) === hold.walletPaise > 0;

/** An account has one hold: asking for the same again gives it back, and anything else replaces it. */
export const placeHold = async (context, caller, wanted) => {
  const { database, clock } = context;

  // One that has just been paid for must become an appointment, not a refund.
  const earlier = await findLiveHold(database, caller.id);
  if (earlier && !answers(earlier, wanted, clock.now()))
    await settleCharge(context, earlier.chargeId);

  const { id, chargeId } = await database.transaction(async tx => {
    await lockUser(tx, caller.id);
    const at = clock.now();
    const holdId = await createOnce(tx, caller, async () => {
      const held = await findLiveHold(tx, caller.id);
      if (held && answers(held, wanted, at)) return held.id;
      if (held) await dropHold(tx, held, at);
      return openHold(tx, caller.id, wanted, at);
    });
    return findHold(tx, caller.id, holdId);
  });
  await startPayment(context, chargeId);
  return findHold(database, caller.id, id);
};

import { Problem } from '../../../../rules/Problem.js';
import { MAX_SEATS, SLOT_MINUTES, SLOT_MODES } from '../../../../rules/schedules.js';
import { readMobile } from '../../../../rules/typed.js';
import { replaceHours } from '../../../operations/schedules/replaceHours.js';
import { findDoctorsByPhones, markSavepoint } from '../../../queries/imports.js';
import { refuse } from '../../Refusal.js';
import { whole } from '../cells/numbers.js';
import { knownPartnerOf } from '../cells/references.js';
import { choice } from '../cells/text.js';
import { closingTime, openingTime, weekdays } from '../cells/times.js';

const slotMinutes = cell =>
  whole(SLOT_MINUTES.min, SLOT_MINUTES.max)(cell.replace(/ ?min(ute)?s?\.?$/i, ''));

const knownOwner = async (tx, cells) => {
  const doctors = await findDoctorsByPhones(tx, cells.map(readMobile));
  const doctorIds = new Map(doctors.map(({ phone, id }) => [phone, id]));
  const readLab = await knownPartnerOf('lab')(tx, cells);

  return cell => {
    const phone = readMobile(cell);
    if (!phone) return readLab(cell);
    return doctorIds.get(phone) ?? refuse('is not the phone of any doctor');
  };
};

/** Gives the cause if the hours cannot be set, and then leaves the old ones. */
const tryReplacing = async (tx, ownerId, rows, now) => {
  const hours = rows.flatMap(({ line, days, ...session }) =>
    days.map(weekday => ({ ...session, weekday }))
  );
  const savepoint = await markSavepoint(tx);
  try {
    await replaceHours(tx, { ownerId }, hours, now);
  } catch (error) {
    if (!(error instanceof Problem) || error.status >= 500) throw error;
    await savepoint.undo();
    return error.message;
  }
  await savepoint.keep();
  return undefined;
};

/** An owner's rows load together or not at all, since half of a week would close the other half. */
export const kind = {
  name: 'hours',
  wholeFile: true,
  columns: [
    { heading: 'owner', field: 'ownerId', prepare: knownOwner },
    { heading: 'days', read: weekdays },
    { heading: 'from', field: 'fromMinute', read: openingTime },
    { heading: 'to', field: 'toMinute', read: closingTime },
    { heading: 'minutes', read: slotMinutes },
    { heading: 'mode', read: choice(SLOT_MODES) },
    { heading: 'seats', optional: true, read: whole(1, MAX_SEATS) },
  ],
  save: async (tx, rows, { now, tally }) => {
    const faultyLines = new Map(tally.refused.map(({ ownerId, line }) => [ownerId, line]));
    const byOwner = new Map(rows.map(({ ownerId }) => [ownerId, []]));
    for (const row of rows) byOwner.get(row.ownerId).push(row);

    for (const [ownerId, own] of byOwner) {
      const cause = faultyLines.has(ownerId)
        ? `its owner’s hours load together, and line ${faultyLines.get(ownerId)} was refused`
        : await tryReplacing(tx, ownerId, own, now);
      if (cause) own.forEach(row => tally.refuse(row, cause));
    }
  },
};

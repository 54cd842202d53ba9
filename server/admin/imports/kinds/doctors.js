import { isTeleFee } from '../../../../rules/fees.js';
import { indiaDate } from '../../../../rules/time.js';
import { listSpecialtyNames, lockStoredRows, upsertRows } from '../../../queries/imports.js';
import { refuse } from '../../Refusal.js';
import { rupees, whole } from '../cells/numbers.js';
import { knownPartnerOf } from '../cells/references.js';
import { flagColumn, permitColumn, spelledOneWay, text } from '../cells/text.js';
import { fieldOf } from '../fieldOf.js';
import { mergeRows } from '../mergeRows.js';
import { heldByAnotherRole, PERSON_COLUMNS, signOutInactive } from '../people.js';

const teleFee = cell => {
  const paise = rupees(cell);
  return isTeleFee(paise) ? paise : refuse('is under ₹1, the least that can be paid');
};

const PROFILE_COLUMNS = [
  {
    heading: 'specialty',
    aliases: ['speciality'],
    prepare: async tx => spelledOneWay(text(100), await listSpecialtyNames(tx)),
  },
  permitColumn('registration no', 'registrationNo', ['registration number', 'reg no']),
  {
    heading: 'partner',
    field: 'partnerId',
    optional: true,
    prepare: knownPartnerOf('hospital', 'clinic'),
  },
  { heading: 'fee', field: 'feePaise', optional: true, read: rupees },
  { heading: 'tele fee', field: 'teleFeePaise', optional: true, read: teleFee },
  { heading: 'qualifications', optional: true, read: text(200) },
  {
    heading: 'practising since',
    field: 'practisingSince',
    aliases: ['practicing since'],
    optional: true,
    read: whole(1940, 2100),
  },
  flagColumn('active'),
];

const ACCOUNTS = { table: 'users', key: ['phone'], fields: ['phone', 'name', 'role', 'active'] };
const PROFILES = {
  table: 'doctors',
  key: ['userId'],
  fields: ['userId', 'name', ...PROFILE_COLUMNS.map(fieldOf)],
  defaults: { feePaise: 0, teleFeePaise: 0 },
};

const faultOf = ({ practisingSince }, account, now) => {
  if (account && account.role !== 'doctor') return heldByAnotherRole(account);
  return practisingSince > indiaDate(now).slice(0, 4) && 'practising since is a year to come';
};

/** A row is two things: the account that signs in, and the profile that patients see. */
export const kind = {
  name: 'doctors',
  key: ['phone'],
  columns: [...PERSON_COLUMNS, ...PROFILE_COLUMNS],
  save: async (tx, rows, { now, tally }) => {
    const accounts = await lockStoredRows(tx, ACCOUNTS, rows);
    const doctors = [];
    rows.forEach((row, i) => {
      const fault = faultOf(row, accounts[i], now);
      if (fault) tally.refuse(row, fault);
      else doctors.push({ role: 'doctor', active: accounts[i]?.active ?? true, ...row });
    });

    const users = await upsertRows(tx, ACCOUNTS, doctors);
    const userIds = new Map(users.map(({ phone, id }) => [phone, id]));
    const profiles = doctors.map(doctor => ({ ...doctor, userId: userIds.get(doctor.phone) }));
    await mergeRows(tx, PROFILES, profiles, tally);
    await signOutInactive(tx, users);
  },
};

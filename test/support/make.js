/** Rows for tests to start from. Each takes the world, and any fields that matter to the test. */
import { after, DAY, MINUTE } from '../../rules/time.js';
import { identifier, rowValues, sql } from '../../server/database/sql.js';
import { openSession } from '../../server/operations/accounts/signIn.js';
import { createClient } from './createClient.js';

let serial = 0;
const next = () => (serial += 1);

export const newPhone = () => `+91${9100000000 + next()}`;

export const insertRow = ({ database }, table, row) =>
  database.one(sql`insert into ${identifier(table)} ${rowValues(row)} returning *`);

export const makeCity = (world, fields) =>
  insertRow(world, 'cities', {
    id: `city${next()}`,
    name: 'Bengaluru',
    lat: 12.97,
    lon: 77.59,
    ...fields,
  });

/** Needs `type` and `cityId`. */
export const makePartner = (world, fields) =>
  insertRow(world, 'partners', {
    code: `P${next()}`,
    name: `Partner ${serial}`,
    licenceNo: `KA-DEMO-${serial}`,
    address: '12, 4th Main Road',
    locality: 'Jayanagar',
    phone: newPhone(),
    lat: 12.93,
    lon: 77.58,
    accredited: true,
    ...fields,
  });

/** A signed-in user, who is also an API client: `await user.get('/me')`. */
const makeUser = async (world, fields) => {
  const user = await insertRow(world, 'users', {
    phone: newPhone(),
    name: 'Suma Kodlekar',
    ...fields,
  });
  return {
    ...user,
    ...createClient(world, await openSession(world.database, user.id, world.clock.now())),
  };
};

/** A patient whose "self", at `memberId`, has a name, a birth date and a sex. */
export const makePatient = async (world, fields) => {
  const user = await makeUser(world, {
    name: 'Meera Nadkar',
    cityPicked: Boolean(fields?.cityId),
    ...fields,
  });
  const self = {
    ownerId: user.id,
    relation: 'self',
    name: user.name,
    dob: '1984-05-12',
    sex: 'female',
  };
  return { ...user, memberId: (await insertRow(world, 'members', self)).id };
};

export const makeStaff = (world, partner, fields) =>
  makeUser(world, { role: 'partner', partnerId: partner.id, cityId: partner.cityId, ...fields });

export const makeConcierge = (world, fields) =>
  makeUser(world, { role: 'concierge', name: 'Joseph Tharavil', ...fields });

/** The Doctor row, with its signed-in account at `user`. */
export const makeDoctor = async (world, { name = 'Dr Anjali Devrukh', ...fields } = {}) => {
  const user = await makeUser(world, { role: 'doctor', name });
  const profile = {
    name,
    specialty: 'Cardiology',
    registrationNo: `DEMO-${next()}`,
    feePaise: 60000,
  };
  return {
    ...(await insertRow(world, 'doctors', { userId: user.id, ...profile, ...fields })),
    user,
  };
};

/** A slot of a doctor or, given a lab, of that lab. It starts in two days unless told otherwise. */
export const makeSlot = (
  world,
  owner,
  { start = after(world.clock.now(), 2 * DAY), minutes = 15, ...fields } = {}
) =>
  insertRow(world, 'slots', {
    ownerId: owner.id,
    ...(owner.type === 'lab'
      ? { ownerType: 'lab', mode: 'lab' }
      : { ownerType: 'doctor', mode: 'in_person' }),
    start,
    endsAt: after(start, minutes * MINUTE),
    ...fields,
  });

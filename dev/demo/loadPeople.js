import { createPatient } from '../../server/operations/accounts/signIn.js';
import { addAddress } from '../../server/operations/addresses/saveAddress.js';
import { addMember, editMember } from '../../server/operations/members/saveMember.js';
import { listMembers } from '../../server/queries/members.js';
import { findUserByPhone } from '../../server/queries/users.js';
import { sheetRows } from './sheets.js';
import { TEST_LOGINS } from './testLogins.js';

const OFFICE = { label: 'Work', line: '3rd floor, 41, Residency Road', pinCode: '560025' };

const openAccount = async (context, { phone, address, pinCode, ...self }) => {
  const { database } = context;
  const [cityId, name] = ['blr', self.name];
  const user = await createPatient(database, { phone, name, cityId, cityPicked: true });
  const [{ id: memberId }] = await listMembers(database, user.id);

  await editMember(context, user, memberId, self);
  await addAddress(context, user, { label: 'Home', line: address, cityId, pinCode });
  if (phone === TEST_LOGINS.patient.phone) await addAddress(context, user, { ...OFFICE, cityId });
};

/** Meera Nadkar's family, and the neighbours who keep the consoles busy. */
export const loadPeople = async context => {
  const opened = new Set();

  for (const { heightCm, allergies, ...row } of sheetRows('people')) {
    const person = { ...row, heightCm: Number(heightCm), allergies: allergies || undefined };
    const { phone, address, pinCode, ...member } = person;
    const user = await findUserByPhone(context.database, phone);

    if (!user) await openAccount(context, person).then(() => opened.add(phone));
    else if (opened.has(phone)) await addMember(context, user, member);
  }
};

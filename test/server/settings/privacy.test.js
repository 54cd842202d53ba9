import assert from 'node:assert/strict';
import { test } from 'node:test';

import { makeConcierge, makePartner, makeStaff } from '../../support/make.js';
import { makeHospital, makeLabVisit } from '../../support/makeAppointments.js';
import { makeOrder } from '../../support/makeOrders.js';
import { makeTeleconsult } from '../../support/makeTeleconsults.js';
import { worldForFile } from '../../support/worldForFile.js';

const world = await worldForFile();

test('each role is sent what the privacy notice says, and no more', async () => {
  const { patient, doctor, desk, cityId } = await makeHospital(world, { teleFeePaise: 40000 });
  const concierge = await makeConcierge(world, { cityId });
  const pharmacy = await makePartner(world, { type: 'pharmacy', cityId });
  const lab = await makePartner(world, { type: 'lab', cityId });

  const self = { name: 'Kamala Irungal', dob: '1961-08-15', allergies: 'Sulfa' };
  const [address, reason] = ['7, Gulmohar Marg', 'A rash'];
  await patient.patch(`/members/${patient.memberId}`, self);
  await makeOrder(world, patient, pharmacy, { address });
  await makeTeleconsult(world, { patient, doctor }, { reason });
  const { id, labTest } = await makeLabVisit(world, patient, lab);

  const facts = { phone: patient.phone, ...self, address, reason, test: labTest.name };
  const learnt = async (staff, ...urls) => {
    const replies = JSON.stringify(await Promise.all(urls.map(url => staff.get(url))));
    return Object.keys(facts)
      .filter(name => replies.includes(facts[name]))
      .join(' ');
  };

  assert.deepEqual(
    {
      pharmacy: await learnt(await makeStaff(world, pharmacy), '/orders'),
      lab: await learnt(await makeStaff(world, lab), '/appointments'),
      desk: await learnt(desk, '/appointments'),
      doctor: await learnt(doctor.user, '/appointments'),
      concierge: await learnt(concierge, `/appointments/${id}`, '/concierge-visits'),
    },
    {
      pharmacy: 'phone name dob allergies address',
      lab: 'phone name dob allergies test',
      desk: 'phone name dob allergies',
      doctor: 'phone name dob allergies reason',
      concierge: 'phone name dob',
    }
  );
});

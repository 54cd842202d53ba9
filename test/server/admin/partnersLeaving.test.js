import assert from 'node:assert/strict';
import { test } from 'node:test';

import { after, DAY, indiaDate } from '../../../rules/time.js';
import { sql } from '../../../server/database/sql.js';
import { admin } from '../../support/admin.js';
import { makePartner, makeSlot } from '../../support/make.js';
import { bookSlot, makeHospital, makeLabVisit, makeVisit } from '../../support/makeAppointments.js';
import { makeOrder, makeShop } from '../../support/makeOrders.js';
import { worldForFile } from '../../support/worldForFile.js';

const world = await worldForFile();
const { database, clock } = world;

const inDays = days => ({ start: after(clock.now(), days * DAY) });
const gapsIn = async cityId => (await admin(world, 'check', cityId)).printed;

test('a lab is neither compared nor booked once its licence has lapsed', async () => {
  const { cityId, patient } = await makeHospital(world);
  const licenceExpiry = indiaDate(clock.now());
  const lab = await makePartner(world, { type: 'lab', accredited: true, cityId, licenceExpiry });
  const { id, labTestId } = await makeLabVisit(world, patient, lab, inDays(3));
  const slot = await makeSlot(world, lab, inDays(4));
  const compared = async () => (await patient.get(`/lab-tests/${labTestId}/prices`)).items.length;
  assert.equal(await compared(), 1);

  clock.advance(DAY);
  assert.equal(await compared(), 0);
  const refusal = { code: 'not_bookable' };
  await assert.rejects(bookSlot(patient, slot, { labTestId }), refusal);
  await assert.rejects(
    patient.post(`/appointments/${id}/reschedule`, { slotId: slot.id }),
    refusal
  );
});

test('check lists the visits that a doctor left behind at their old place', async () => {
  const { cityId, doctor, patient } = await makeHospital(world);
  await makeVisit(world, patient, doctor, inDays(3));
  const clinic = await makePartner(world, { type: 'clinic', cityId });
  await database.run(sql`update doctors set partner_id = ${clinic.id} where id = ${doctor.id}`);
  assert.match(await gapsIn(cityId), /Devrukh at Champavan Hospital .* still has 1/);
});

test('check lists an order that is never delivered, and cancel-order refunds it once', async () => {
  const { patient, pharmacy } = await makeShop(world);
  const { id, number } = await makeOrder(world, patient, pharmacy, { status: 'accepted' });
  const delivered = await makeOrder(world, patient, pharmacy, { status: 'delivered' });
  const listed = async () => (await gapsIn(pharmacy.cityId)).match(/cancel-order .*/g);
  assert.equal(await listed(), null);
  clock.advance(3 * DAY);
  assert.deepEqual(await listed(), [`cancel-order K-${number}`]);

  await admin(world, 'cancel-order', `K-${number}`);
  await admin(world, 'cancel-order', String(number));
  await world.runJobs();
  const { status, refunds } = await patient.get(`/orders/${id}`);
  assert.deepEqual(
    [status, refunds.map(each => [each.amountPaise, each.status]), await listed()],
    ['cancelled', [[15500, 'processed']], null]
  );
  await assert.rejects(admin(world, 'cancel-order', `k${delivered.number}`), /has been delivered/);
  for (const typed of ['K-7', 'all', '9'.repeat(30)]) {
    await assert.rejects(admin(world, 'cancel-order', typed), /is not an order’s number/);
  }
});

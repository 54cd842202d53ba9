import { deleteSessionsOf } from '../../server/queries/sessions.js';
import { newPhone } from '../support/make.js';
import { makeHospital, makeVisit } from '../support/makeAppointments.js';
import { makeMedicine } from '../support/makeCatalogue.js';
import { makeShop } from '../support/makeOrders.js';
import { makeRecord } from '../support/makeRecords.js';
import { HEIC, sidewaysJpeg } from '../support/pictures.js';
import { expect, test } from './support/journey.js';
import { expectPicture, leaveAndReturn, picked, storedOnPhone } from './support/papers.js';

test('acceptance check 1: a new number has no records and one member, "Self"; a father and his papers come and go', async ({
  open,
}) => {
  const meera = await open({ phone: newPhone() }, { permissions: ['camera'] });
  await meera.sees('Namaste');
  await meera.openTab('Records');
  await meera.sees('Upload your first record');
  await expect(meera.page.getByRole('checkbox')).toHaveAccessibleName('Self');

  await meera.tap('Add member');
  await meera.type('Full name', 'Raghav Nadkar');
  await meera.tap('Parent');
  await meera.type('Height', '17');
  await meera.tap('Save');
  await meera.sees('Enter a height from 50 to 250 cm.');
  await meera.type('Height', '170');
  await meera.tap('Save');

  await meera.tap('Raghav');
  for (const step of ['Take a photo', 'Capture', 'Retake', 'Capture', 'Use photo'])
    await meera.tap(step);
  await meera.pickFiles('File', [
    picked('Skin_rash.heic', HEIC),
    picked('DOC-20261218.pdf'),
    picked('Notes.pdf', Buffer.from('Plain text')),
  ]);
  await meera.sees('This file is not a JPEG, PNG, HEIC or PDF.');
  await meera.tap('Report');
  await meera.pickDate('Date on the document', '2026-12-18');
  await meera.tap('Save 3 records');
  await expect(meera.text('Report · Raghav · 18 Dec')).toHaveCount(3);
  await meera.sees('Report 2');

  await meera.tap(/^Skin rash/);
  await expectPicture(meera.page.getByLabel('Skin rash'), '64×48');
  await meera.tap('Edit details');
  await meera.type('Title', 'Rash 18/12');
  await meera.tap('Save');
  await meera.tap(/^Send a copy/);
  await meera.sees('cannot be revoked');
  const [copy] = await Promise.all([meera.page.waitForEvent('download'), meera.tap('Send a copy')]);
  expect(copy.suggestedFilename()).toBe('Rash 18-12.heic');
  await meera.tap('Delete record');
  await meera.tap('Delete');

  await meera.tap('Manage family');
  await meera.tap(/^Raghav Nadkar/);
  await meera.tap('Delete member');
  await meera.sees('Their 2 records');
  await meera.tap('Delete');
  await meera.sees('from this one account');
  await meera.tap('Back');
  await meera.sees('Upload your first record');
  expect(await storedOnPhone(meera, 'files')).toEqual([]);
});

test('acceptance check 9: a revoked share leaves the doctor’s console', async ({ open, world }) => {
  const { patient, doctor } = await makeHospital(world);
  await makeVisit(world, patient, doctor);
  await makeRecord(world, patient, { title: 'Left knee', bytes: await sidewaysJpeg() });
  const [meera, anjali] = await Promise.all([open(patient), open(doctor.user)]);

  await meera.openTab('Records');
  await expectPicture(meera.control(/^Left knee/), '48×64');
  await meera.tap(/^Left knee/);
  await meera.tap('Share with a doctor');
  await meera.sees('Your doctors');
  await meera.tap(/^Dr Anjali/);
  await meera.tap('Share');
  await meera.sees('Till 6 Feb 2027');

  await anjali.openTab('Records');
  await anjali.tap(/^Left knee/);
  const picture = anjali.page.getByLabel('Left knee');
  await expectPicture(picture, '48×64');
  await anjali.tap('Zoom in');
  await anjali.page.mouse.move(50, 400);
  await anjali.page.mouse.down();
  await anjali.page.mouse.move(350, 400, { steps: 3 });
  await anjali.page.mouse.up();
  await expect
    .poll(() => picture.boundingBox())
    .toMatchObject({ x: expect.closeTo(0), width: expect.closeTo(624) });
  await meera.returnToApp();
  await meera.sees(/^Dr Anjali Devrukh\s*Today/);

  await meera.tap('Revoke for Dr Anjali Devrukh');
  await meera.sees('Not shared with any doctor.');
  await anjali.returnToApp();
  await anjali.sees('You can no longer open this');
  await anjali.tap('Back');
  await anjali.sees('No shared records');
  expect(await storedOnPhone(anjali, 'files')).toEqual([]);
});

test('the app lock guards Records and checkout, closes when the app is left, and outlasts a failed finger and a 401', async ({
  open,
  world,
}) => {
  const { patient, pharmacy } = await makeShop(world);
  await makeMedicine(world, { name: 'Telmora 40', sale: 'prescription', stockedBy: [pharmacy] });
  await makeRecord(world, patient, { title: 'Thyroid' });
  const meera = await open(patient);
  await meera.openTab('Settings');
  await meera.tap(/^App lock/);
  await meera.tap('Pass');
  await meera.tap(/^App lock/);
  await meera.tap('Fail');
  await expect(meera.control(/^App lock/)).toBeChecked();

  await meera.openTab('Records');
  await meera.tap('Fail');
  await meera.doesNotSee('Thyroid');
  await meera.tap('Unlock');
  await meera.tap('Pass');
  await meera.tap(/^Thyroid/);

  await leaveAndReturn(meera);
  await meera.doesNotSee('Thyroid');
  await meera.tap('Pass');
  await meera.sees('Who opened it');

  await deleteSessionsOf(world.database, patient.id);
  await meera.restart();
  await meera.signIn(patient.phone);
  await meera.tap(/^Medicines/);
  await meera.type('Search by brand or salt', 'telmora');
  for (const step of ['Add Telmora 40', 'View cart', 'Checkout', /^Prescription/, 'Fail']) {
    await meera.tap(step);
  }
  await meera.sees('Records are locked');
  await meera.doesNotSee('Thyroid');
  await meera.tap('Unlock');
  await meera.tap('Pass');
  await meera.sees('Thyroid');
});

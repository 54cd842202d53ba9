import { deleteSessionsOf } from '../../server/queries/sessions.js';
import { makeCity, makePatient } from '../support/make.js';
import { expect, test } from './support/journey.js';

test('a wrong number and a wrong code are explained, and the right ones sign in for good', async ({
  open,
  world,
}) => {
  await makeCity(world);
  const meera = await open();

  await meera.type('Mobile number', '12345');
  await meera.tap('Send code');
  await meera.sees('Enter a 10-digit Indian mobile number.');

  await meera.type('Mobile number', '090000 12345');
  await meera.tap('Send code');
  await meera.sees('Sent to +91 90000 12345');
  const { code } = world.sms.lastTo('+919000012345').details;
  await meera.type('6-digit code', code === '000000' ? '000001' : '000000');
  await meera.sees('That code is not right.');
  await meera.type('6-digit code', code);

  await meera.tap('Pick a city');
  await meera.tap('Bengaluru');
  await expect(meera.control('Bengaluru, change city')).toBeVisible();

  await meera.setOffline(true);
  await meera.restart();
  await meera.sees("You're offline");
  await expect(meera.control('Bengaluru, change city')).toBeVisible();
});

test('a server fault shows a retry banner, and a 401 signs out', async ({ open, world }) => {
  await makeCity(world);
  const patient = await makePatient(world);
  const meera = await open(patient);
  await meera.tap('Pick a city');
  await meera.sees('Bengaluru');

  await meera.page.route('**/api/cities', route => route.fulfill({ status: 502 }));
  await meera.returnToApp();
  await meera.sees('Kushal is not answering right now.');
  await meera.page.unrouteAll();
  await meera.tap('Retry');
  await meera.doesNotSee('Kushal is not answering right now.');

  await deleteSessionsOf(world.database, patient.id);
  await meera.returnToApp();
  await meera.sees('You were signed out.');
});

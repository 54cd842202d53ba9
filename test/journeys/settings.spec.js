import { makeOrder, makeShop } from '../support/makeOrders.js';
import { expect, test } from './support/journey.js';

test('a patient reads a notice, sets up e-mail, mutes SMS, asks for deletion and signs out', async ({
  open,
  world,
}) => {
  const { patient, pharmacy } = await makeShop(world);
  const order = await makeOrder(world, patient, pharmacy);
  const meera = await open(patient);

  await meera.tap('Notices, 1 unread');
  await meera.tap(new RegExp(`Order K-${order.number} placed`));
  await meera.sees('Neelkurinji Pharmacy');
  await meera.tap('Back');
  await meera.tap('Back');
  await expect(meera.control('Notices')).toBeVisible();

  await meera.openTab('Settings');
  await meera.tap(/^E-mail/);
  await meera.type('E-mail address', 'Meera@Example.com');
  await meera.tap('Send code');
  await meera.tap('Close');
  await meera.tap('Send code');
  await meera.sees('We mailed 6 digits');
  await meera.type('Enter the code', world.mail.lastTo('meera@example.com').details.code);
  await meera.sees('Receipts go to');
  await meera.tap('Back');

  await meera.tap('Notifications');
  await meera.tap('Appointment reminders: By SMS');
  await expect.poll(() => patient.get('/me')).toMatchObject({ muted: ['reminders:sms'] });
  await meera.tap('Back');

  await meera.tap('Delete my data');
  await meera.tap('Ask for deletion');
  await meera.tap('Yes, delete');
  await meera.tap('Back');
  await meera.openTab('Home');
  await meera.sees('Your data will be erased on 14 Jan 2027.');
  await meera.tap('Review');
  await meera.tap('Keep my account');
  await meera.doesNotSee('Your data will be erased');
  await meera.tap('Back');

  await meera.openTab('Settings');
  await meera.tap('हिन्दी');
  await expect
    .poll(() => patient.get('/me'))
    .toMatchObject({ language: 'hi', deletionRequestedAt: null });
  await meera.tap('हर जगह से साइन आउट करें');
  await meera.tap('साइन आउट करें');
  await meera.sees('मोबाइल नंबर');
  await expect(patient.get('/me')).rejects.toMatchObject({ status: 401 });
});

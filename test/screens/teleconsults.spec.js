import { TEST_LOGINS } from '../../dev/demo/testLogins.js';
import { MINUTE } from '../../rules/time.js';
import { sql } from '../../server/database/sql.js';
import { TABLET } from '../journeys/support/journey.js';
import { WITH_MEDIA } from '../journeys/support/media.js';
import { joinRoom } from '../support/dialRoom.js';
import { makeTeleconsult, makeTelePair } from '../support/makeTeleconsults.js';
import { pay } from '../support/pay.js';
import { capture } from './support/capture.js';
import { tour } from './support/tour.js';

const tapPay = async (person, { database }) => {
  await person.tap(/^I agree/);
  await person.tap(/^Pay ₹/);
  await person.sees('left to pay');
  return database.one(sql`
    select c.pay_url, u.phone as doctor_phone
    from holds h join charges c on c.id = h.charge_id
      join doctors d on d.id = h.doctor_id join users u on u.id = d.user_id
    where h.status = 'held'`);
};

tour('consulting now, from the list to the follow-up', async ({ open, world }) => {
  const meera = await open(TEST_LOGINS.patient, WITH_MEDIA);
  await meera.tap(/^Teleconsult/);
  await meera.sees('Within 10 minutes');
  await capture(meera, 'tele-doctors', { withStates: true });
  await meera.tap(/^Dr Noor/);
  await meera.type('What should the doctor know?', 'Left knee hurts on stairs since last week');
  await capture(meera, 'tele-checkout', { withStates: true });

  const { payUrl, doctorPhone } = await tapPay(meera, world);
  await capture(meera, 'tele-hold', { withStates: true });
  await pay(world, payUrl);
  await meera.tap('Join call');
  await meera.sees('Waiting for Dr');
  await capture(meera, 'room-waiting');
  await meera.tap(/^Share a record/);
  await capture(meera, 'room-share');
  await meera.tap('Close');
  world.clock.advance(10 * MINUTE);
  await meera.sees('The doctor is late');
  await capture(meera, 'room-doctor-late');

  const doctor = await open({ phone: doctorPhone }, WITH_MEDIA);
  await doctor.sees('Waiting for you');
  await capture(doctor, 'doctor-waiting');
  await doctor.tap(/^Meera Nadkar/);
  await capture(doctor, 'doctor-call');
  await doctor.tap('Join call');
  await doctor.tap('Mute');
  await meera.sees('is muted');
  await meera.sees('Share a record');
  await capture(meera, 'room-call');
  await meera.tap('Camera');
  await capture(doctor, 'room-doctor');
  await doctor.tap(/^Patient’s details/);
  await capture(doctor, 'room-notes');
  await meera.tap('Back');
  await capture(meera, 'room-leave');
  await meera.tap('Stay');
  await meera.tap('End call');
  await capture(meera, 'room-ended');
  await capture(doctor, 'room-ended-doctor');
});

tour('a slot that is paid for too late', async ({ open, world }) => {
  const meera = await open(TEST_LOGINS.patient);
  await meera.tap(/^Teleconsult/);
  await meera.tap(/^Book.*, Dr /);
  await meera.tap(/^\d+:\d\d/);
  await meera.tap(/^Continue/);
  await capture(meera, 'tele-checkout-slot');

  const { payUrl } = await tapPay(meera, world);
  await meera.restart();
  await meera.tap(/^Teleconsult/);
  await meera.sees('Not paid yet');
  await capture(meera, 'tele-unpaid');
  await meera.tap('Continue');
  world.clock.advance(31 * MINUTE);
  await meera.sees('This time is no longer held');
  await capture(meera, 'tele-hold-ended');
  await pay(world, payUrl);
  await meera.sees('Your payment came too late');
  await capture(meera, 'tele-hold-late');
  await meera.tap('Book again');
  await meera.sees('Nobody is free this minute');
  await capture(meera, 'tele-nobody-now');

  await world.database.run(sql`update doctors set tele_fee_paise = 0`);
  await meera.returnToApp();
  await meera.sees('No doctor gives teleconsults yet');
  await capture(meera, 'tele-empty');
});

tour('refused permissions, and a doctor with no patients', async ({ open, world }) => {
  const pair = await makeTelePair(world);
  const noor = await open(pair.doctor.user);
  await noor.sees('No patients today');
  await capture(noor, 'doctor-empty');

  await makeTeleconsult(world, pair);
  const meera = await open(pair.patient, { permissions: ['geolocation'] });
  await meera.tap('Join call');
  await meera.sees('Kushal cannot use the microphone');
  await capture(meera, 'room-no-microphone');
  await meera.page.context().grantPermissions(['microphone']);
  await meera.tap('Retry');
  await meera.sees('Kushal cannot use the camera');
  await capture(meera, 'room-no-camera');
});

tour('a call that fails, moves to another phone, and closes', async ({ open, world }) => {
  const pair = await makeTelePair(world);
  const appointment = await makeTeleconsult(world, pair);
  const meera = await open(pair.patient, WITH_MEDIA);
  await meera.page.route('**/call', route => route.abort());
  await meera.tap('Join call');
  await meera.text('The call could not connect').waitFor({ timeout: MINUTE });
  await meera.page.unroute('**/call');
  await capture(meera, 'room-failed');
  await meera.tap('Retry');
  await meera.sees('Waiting for Dr');

  await joinRoom(world.server, pair.patient, appointment);
  await meera.sees('You joined on another device');
  await capture(meera, 'room-replaced');
  await meera.tap('Continue on this device');
  await meera.sees('Waiting for Dr');
  await meera.tap('End call');
  await capture(meera, 'room-left');
  await meera.tap('Join again');
  await meera.sees('Waiting for Dr');

  world.clock.advance(66 * MINUTE);
  await meera.sees('The room has closed');
  await capture(meera, 'room-closed');
  await meera.tap('View appointment');
  await meera.sees(/^Refund/);
});

tour('the doctor console', async ({ open }) => {
  const anjali = await open(TEST_LOGINS.doctor);
  await anjali.sees('Status');
  await capture(anjali, 'doctor-today', { withStates: true });
  await anjali.tap(/^Upcoming/);
  await anjali.tap(/^Raghav Nadkar/);
  await capture(anjali, 'doctor-visit');
  await anjali.page.setViewportSize(TABLET);
  await capture(anjali, 'doctor-tablet');
});

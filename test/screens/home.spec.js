import { TEST_LOGINS } from '../../dev/demo/testLogins.js';
import { capture } from './support/capture.js';
import { tour } from './support/tour.js';

tour('sign-in and Home', async ({ open, world }) => {
  const { phone } = TEST_LOGINS.patient;
  const meera = await open();
  await meera.type('Mobile number', phone.slice(3));
  await capture(meera, 'sign-in', { withStates: true });

  await meera.tap('Send code');
  await meera.type('6-digit code', '4827');
  await capture(meera, 'sign-in-code');

  await meera.type(
    '6-digit code',
    world.sms.sent.findLast(({ details }) => details.code).details.code
  );
  await meera.sees('Namaste');
  await capture(meera, 'home', { withStates: true });

  await meera.tap(/city$/);
  await capture(meera, 'home-city');
});

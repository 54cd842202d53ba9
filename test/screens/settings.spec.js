import { TEST_LOGINS } from '../../dev/demo/testLogins.js';
import { TABLET } from '../journeys/support/journey.js';
import { newPhone } from '../support/make.js';
import { capture } from './support/capture.js';
import { tour } from './support/tour.js';

const visit = async (person, control, name, options) => {
  await person.tap(control);
  await capture(person, name, options);
  await person.tap(/^(Back|Close)$/);
};

tour('notices and a patient’s settings', async ({ open }) => {
  const meera = await open(TEST_LOGINS.patient);
  await visit(meera, /^Notices/, 'notices', { withStates: true });

  await meera.openTab('Settings');
  await capture(meera, 'settings', { withStates: true });
  await visit(meera, /^Meera Nadkar/, 'settings-name');
  await visit(meera, 'Notifications', 'settings-notifications');
  await visit(meera, 'Help and grievances', 'settings-support', { withStates: true });
  await visit(meera, 'Privacy notice', 'settings-privacy');
  await visit(meera, 'Terms of use', 'settings-terms');
  await visit(meera, 'Sign out everywhere', 'settings-sign-out');

  await meera.tap(/^E-mail/);
  await meera.type('E-mail address', 'meera@example.com');
  await capture(meera, 'settings-email');
  await visit(meera, 'Send code', 'settings-email-code');
  await meera.tap('Back');

  await meera.tap('Delete my data');
  await capture(meera, 'settings-deletion');
  await meera.tap('Ask for deletion');
  await capture(meera, 'settings-deletion-confirm');
  await meera.tap('Yes, delete');
  await meera.tap('Back');
  await meera.openTab('Home');
  await capture(meera, 'home-deletion-pending');
});

tour('no notices yet, and a clerk’s settings', async ({ open }) => {
  await visit(await open({ phone: newPhone() }), 'Notices', 'notices-empty');

  const suma = await open(TEST_LOGINS.pharmacy, { viewport: TABLET });
  await suma.openTab('Settings');
  await capture(suma, 'settings-tablet');
});

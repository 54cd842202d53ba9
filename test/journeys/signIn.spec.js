import { after, MINUTE } from '../../rules/time.js';
import { sql } from '../../server/database/sql.js';
import { makeCity } from '../support/make.js';
import { expect, test } from './support/journey.js';

const PHONE = '+919000012345';

test.use({ worldOptions: { mail: null } });

test('a newcomer signs in, and stays so until the server says otherwise', async ({
  open,
  world,
}) => {
  await makeCity(world);
  const meera = await open();

  await test.step('the language can be picked first, and a wrong number is explained', async () => {
    await meera.type('Mobile number', '12345');
    await meera.tap('हिन्दी');
    await meera.tap('कोड भेजें');
    await meera.tap('English');
    await meera.sees('Enter a 10-digit Indian mobile number.');
  });

  await test.step('a wrong code is explained, and time away counts towards a new one', async () => {
    await meera.type('Mobile number', '090000 12345');
    await meera.tap('Send code');
    await meera.sees('Sent to +91 90000 12345');
    const newestCode = () => world.sms.lastTo(PHONE).details.code;
    await meera.type('6-digit code', newestCode() === '000000' ? '000001' : '000000');
    await meera.sees('That code is not right.');

    world.clock.advance(MINUTE);
    await meera.page.clock.setSystemTime(after(new Date(), MINUTE));
    await meera.sees('Send a new code');
    await meera.tap('Send a new code');
    await meera.sees('You can ask for a new code in');
    await meera.type('6-digit code', newestCode());
  });

  await test.step('a server fault shows a retry banner', async () => {
    await meera.tap('Pick a city');
    await meera.sees('Bengaluru');
    await meera.page.route('**/api/cities', route => route.fulfill({ status: 502 }));
    await meera.returnToApp();
    await meera.sees('Kushal is not answering right now.');
    await meera.page.unrouteAll();
    await meera.tap('Retry');
    await meera.doesNotSee('Kushal is not answering right now.');
    await meera.tap('Bengaluru');
  });

  await test.step('with no mail server, Settings asks for no e-mail address', async () => {
    await meera.openTab('Settings');
    await meera.tap('Help and grievances');
    await meera.sees('grievance@kushal.example');
    await meera.tap('Back');
    await meera.sees('Notifications');
    await meera.doesNotSee('E-mail');
  });

  await test.step('the session outlasts a restart offline, and a 401 ends it', async () => {
    await meera.setOffline(true);
    await meera.restart();
    await meera.sees("You're offline");
    await expect(meera.control('Bengaluru, change city')).toBeVisible();

    await world.database.run(sql`delete from sessions`);
    await meera.setOffline(false);
    await meera.sees('You were signed out.');
  });
});

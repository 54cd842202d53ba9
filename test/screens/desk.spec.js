import { TEST_LOGINS } from '../../dev/demo/testLogins.js';
import { sql } from '../../server/database/sql.js';
import { PHONE, TABLET } from '../journeys/support/journey.js';
import { capture } from './support/capture.js';
import { tour } from './support/tour.js';

const withStates = { withStates: true };

for (const [size, viewport] of Object.entries({ phone: PHONE, tablet: TABLET })) {
  const consoleOf = async (open, login) => {
    const person = await open(login, { viewport });
    return {
      ...person,
      shoot: (name, options) => capture(person, `${name}-${size}`, options),
      /** What a tablet shows side by side, a phone reaches by a tap. */
      tapOnPhone: name => size === 'phone' && person.tap(name),
    };
  };

  tour(`a hospital's desk on a ${size}`, async ({ open, world }) => {
    const kiran = await consoleOf(open, TEST_LOGINS.hospital);
    await kiran.tap(/Booked/);
    await kiran.shoot('desk-new');
    await kiran.tap('Reject');
    await kiran.shoot('desk-reject');
    await kiran.tap('Doctor is not available');
    await kiran.tap('Reject booking');
    await kiran.sees('By the desk · Doctor is not available');
    await kiran.tapOnPhone('Close');

    await kiran.shoot('desk-bookings', withStates);
    await kiran.tap(/Raghav Nadkar/);
    await kiran.shoot('desk-confirmed');
    await kiran.tap('Mark completed');
    await kiran.shoot('desk-complete');
    await kiran.tap('Go back');
    world.clock.set('2027-01-08T11:00+05:30');
    await kiran.returnToApp();
    await kiran.tap('No-show');
    await kiran.shoot('desk-no-show');
    await kiran.tap('Mark no-show');
    await kiran.doesNotSee('Mark completed');
    await kiran.tapOnPhone('Close');
    await kiran.type("Patient's name", 'Nobody');
    await kiran.sees('Nothing matches');
    await kiran.shoot('desk-empty');

    await kiran.openTab('Fees');
    await kiran.shoot('desk-fees', withStates);
    await kiran.tap(/Anjali/);
    await kiran.shoot('desk-fee');
  });

  tour(`a doctor's schedule on a ${size}`, async ({ open }) => {
    const kiran = await consoleOf(open, TEST_LOGINS.hospital);
    await kiran.openTab('Schedules');
    await kiran.shoot('schedule-doctors');
    await kiran.tap(/Anjali/);
    await kiran.tap(/^Tomorrow/);
    await kiran.shoot('schedule-slots', withStates);
    await kiran.tap('10:30 am, Booked');
    await kiran.shoot('schedule-time');
    await kiran.tap('Block this time');
    await kiran.tap('Add a one-off slot');
    await kiran.tap('Add slot');
    await kiran.shoot('schedule-add-slot');
    await kiran.tap('Close');

    await kiran.tapOnPhone('Leave');
    await kiran.tap('Add leave');
    await kiran.pickDate('First day', '2027-01-08');
    await kiran.shoot('schedule-add-leave');
    await kiran.tap('Save leave');
    await kiran.tap('Doctor is on leave');
    await kiran.shoot('schedule-in-the-way');
    await kiran.tap('Cancel and save');
    await kiran.sees('1 day');
    await kiran.shoot('schedule-leave');
    await kiran.tap('Remove leave: Fri 8 Jan');
    await kiran.shoot('schedule-remove-leave');
    await kiran.tap('Remove leave');
    await kiran.sees('No leave planned');

    await kiran.tapOnPhone('Weekly hours');
    await kiran.tap('Change hours');
    await kiran.tap(/^9:00 am – /);
    await kiran.shoot('schedule-session');
    await kiran.tap('Sun');
    await kiran.tap('Done');
    await kiran.shoot('schedule-hours');
  });

  tour(`a lab's desk on a ${size}`, async ({ open }) => {
    const ritu = await consoleOf(open, TEST_LOGINS.lab);
    await ritu.tap(/Booked/);
    await ritu.shoot('desk-lab');
    await ritu.tapOnPhone('Close');
    await ritu.openTab('Prices');
    await ritu.shoot('desk-prices', withStates);
    await ritu.type('Test or scan', 'thyroid');
    await ritu.tap(/Thyroid profile/);
    await ritu.shoot('desk-price');
    await ritu.tap('Close');
    await ritu.tap('Clear search');
    await ritu.tap('Add a test');
    await ritu.shoot('desk-add-test');
    await ritu.openTab('Schedule');
    await ritu.shoot('schedule-lab');
  });

  tour(`a concierge on a ${size}`, async ({ open, world }) => {
    const joseph = await consoleOf(open, TEST_LOGINS.concierge);
    await joseph.sees('Next task');
    await joseph.shoot('concierge-tasks', withStates);
    await joseph.tap(/Raghav Nadkar/);
    await joseph.shoot('concierge-visit');
    await joseph.tapOnPhone('Close');
    await joseph.openTab('Open queue');
    await joseph.sees('The queue is empty');
    await joseph.shoot('concierge-empty');

    await world.database.run(sql`update concierge_tasks set agent_id = null where status = 'open'`);
    await joseph.returnToApp();
    await joseph.tap(/Champavan/);
    await joseph.shoot('concierge-queue');
  });
}

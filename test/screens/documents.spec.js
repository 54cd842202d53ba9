import { TEST_LOGINS } from '../../dev/demo/testLogins.js';
import { sql } from '../../server/database/sql.js';
import { PHONE, TABLET } from '../journeys/support/journey.js';
import { picked } from '../journeys/support/papers.js';
import { capture } from './support/capture.js';
import { tour } from './support/tour.js';

for (const [size, viewport] of Object.entries({ phone: PHONE, tablet: TABLET })) {
  tour(`shared records on a ${size}`, async ({ open, world }) => {
    const anjali = await open(TEST_LOGINS.doctor, { viewport });
    await anjali.openTab('Records');
    await anjali.sees('Lipid profile');
    await capture(anjali, `shared-records-${size}`, { withStates: true });
    await anjali.type('Search by patient', 'Zoya');
    await anjali.sees('No records match');
    await capture(anjali, `shared-records-no-match-${size}`);
    await anjali.tap('Clear search');
    await anjali.tap(/^Lipid profile/);
    await anjali.tap('Zoom out');
    await capture(anjali, `document-${size}`, { withStates: true });

    await world.database.run(sql`update shares set revoked = true`);
    await anjali.sees('You can no longer open this');
    await capture(anjali, `document-closed-${size}`);
    await anjali.tap('Back');
    await anjali.sees('No shared records');
    await capture(anjali, `shared-records-empty-${size}`);
  });

  tour(`sending a document on a ${size}`, async ({ open }) => {
    const kiran = await open(TEST_LOGINS.hospital, { viewport });
    await kiran.type(/name or phone/, 'Raghav');
    for (const step of [/Raghav Nadkar/, /^Attach/]) await kiran.tap(step);
    await capture(kiran, `attach-${size}`, { withStates: true });
    await kiran.pickFiles('File', [picked('ECG report.pdf')]);
    await capture(kiran, `attach-draft-${size}`);

    await kiran.tap('Send to patient');
    await kiran.tap('Withdraw ECG report');
    await capture(kiran, `attach-withdraw-${size}`);
    await kiran.tap('Withdraw');
    await kiran.sees('Nothing has been sent yet.');
  });
}

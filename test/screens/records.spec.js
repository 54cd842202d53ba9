import { TEST_LOGINS } from '../../dev/demo/testLogins.js';
import { picked } from '../journeys/support/papers.js';
import { newPhone } from '../support/make.js';
import { capture } from './support/capture.js';
import { tour } from './support/tour.js';

/** Captures the sheet that a control opens, and closes it. */
const captureSheet = async (person, control, name) => {
  await person.tap(control);
  await capture(person, name);
  await person.tap('Close');
};

tour('finding and uploading records', async ({ open }) => {
  const meera = await open(TEST_LOGINS.patient, { permissions: ['camera'] });
  await meera.openTab('Records');
  await meera.sees('Lipid profile');
  await capture(meera, 'records', { withStates: true });
  await meera.type('Search by title', 'Passport');
  await capture(meera, 'records-no-match');

  await meera.tap('Upload');
  await meera.pickFiles('File', [picked('Notes.txt', Buffer.from('Plain text'))]);
  await capture(meera, 'records-sources');
  await meera.tap('Take a photo');
  await capture(meera, 'records-camera');
  await meera.tap('Capture');
  await capture(meera, 'records-camera-check');
  await meera.tap('Use photo');
  await meera.type('Title', 'ECG');
  await capture(meera, 'records-upload');

  await meera.page.route('**/api/records', route => route.abort());
  await meera.tap('Save record');
  await meera.sees('Upload failed');
  await capture(meera, 'records-queue');
  await captureSheet(meera, 'Remove ECG', 'records-queue-remove');
});

tour('one record', async ({ open }) => {
  const meera = await open(TEST_LOGINS.patient);
  await meera.openTab('Records');
  await meera.tap(/^Lipid profile/);
  await meera.sees('Works offline');
  await capture(meera, 'record', { withStates: true });
  await captureSheet(meera, 'View full screen', 'record-full-screen');
  await captureSheet(meera, 'Edit details', 'record-edit');
  await captureSheet(meera, /^Send a copy/, 'record-copy');
  await captureSheet(meera, 'Delete record', 'record-delete');
  await capture(meera, 'record-foot');

  await meera.tap('Share with a doctor');
  await meera.sees('Your doctors');
  await capture(meera, 'record-share', { withStates: true });
  await captureSheet(meera, /^Dr Anjali/, 'record-share-term');
});

tour('the family', async ({ open }) => {
  const meera = await open(TEST_LOGINS.patient);
  await meera.openTab('Records');
  await meera.tap('Manage family');
  await capture(meera, 'family', { withStates: true });
  await meera.tap(/^Raghav/);
  await capture(meera, 'family-member');
  await meera.tap('Delete member');
  await captureSheet(meera, 'Delete', 'family-delete');
});

tour('no records yet, a refused camera and the app lock', async ({ open }) => {
  const newcomer = await open({ phone: newPhone() }, { permissions: [] });
  await newcomer.openTab('Records');
  await capture(newcomer, 'records-empty', { withStates: true });
  await captureSheet(newcomer, 'Take a photo', 'records-camera-refused');

  await newcomer.openTab('Settings');
  await newcomer.tap(/^App lock/);
  await newcomer.tap('Pass');
  await newcomer.openTab('Records');
  await newcomer.tap('Fail');
  await capture(newcomer, 'records-locked');
});

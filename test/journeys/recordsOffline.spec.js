import { writeFile } from 'node:fs/promises';

import { sql } from '../../server/database/sql.js';
import { deleteSessionsOf } from '../../server/queries/sessions.js';
import { makePatient, makeSlot } from '../support/make.js';
import { makeHospital } from '../support/makeAppointments.js';
import { makeManyRecords, makeRecord, pdfSaying } from '../support/makeRecords.js';
import { sidewaysJpeg } from '../support/pictures.js';
import { expect, test } from './support/journey.js';
import { expectPicture, picked, storedOnPhone, uploadPaper } from './support/papers.js';

const titlesOf = ({ database }, { id }) =>
  database.value(sql`select array_agg(title order by title) from records where owner_id = ${id}`);

const restartInRecords = async person => {
  await person.restart();
  await person.openTab('Records');
};

const makeManyMetrics = ({ database, clock }, { id, memberId }, count) =>
  database.run(sql`
    insert into metrics (owner_id, member_id, kind, inputs, value, created_at)
    select ${id}, ${memberId}, 'bmi', '{"weightKg": 70, "heightCm": 175}', 22.9, ${clock.now()}
    from generate_series(1, ${count}::int)`);

const seesPastEntries = async person => {
  await person.tap(/^Calculators/);
  await person.sees('See past entries');
  await person.tap('Back');
};

/** Runs in the page: makes its storage fail as Android's does. */
const refuseValuesOver2MB = () => {
  const { get } = Object.getOwnPropertyDescriptor(IDBRequest.prototype, 'result');
  Object.defineProperty(IDBRequest.prototype, 'result', {
    get() {
      if (get.call(this)?.length > 2_000_000) throw new Error('Row too big.');
      return get.call(this);
    },
  });
};

test('acceptance check 8: a 25 MB PDF gives "File over 20 MB"; a small one outlasts a lost reply and a restart as one record', async ({
  open,
  world,
}) => {
  const patient = await makePatient(world);
  const meera = await open(patient);
  await meera.openTab('Records');
  const path = test.info().outputPath('Scan.pdf');
  await writeFile(path, Buffer.concat([pdfSaying('Long')], 25 * 1024 * 1024));
  await meera.pickFiles('File', path);

  await meera.sees('File over 20 MB');
  await meera.sees('Upload your first record');
  expect((await patient.get('/records')).items).toEqual([]);

  await meera.page.route('**/api/records', route => route.fulfill({ status: 502 }));
  await meera.pickFiles('File', [picked('Mistake.pdf')]);
  await meera.tap('Save record');
  await meera.sees('Upload failed');
  await meera.tap('Remove Mistake');
  await meera.tap('Remove');

  await meera.page.unrouteAll();
  const loseReply = ({ method, socket }, reply) => {
    if (method === 'POST') reply.end = () => socket.destroy();
  };
  world.server.server.on('request', loseReply);
  await meera.pickFiles('File', [picked('ECG.pdf')]);
  await meera.tap('Save record');
  await meera.sees('Kushal is not answering right now.');
  await restartInRecords(meera);
  await meera.sees('Upload failed');
  expect(await titlesOf(world, patient)).toEqual(['ECG']);

  world.server.server.off('request', loseReply);
  await meera.tap('Retry');
  await meera.doesNotSee('1 to send');
  expect(await titlesOf(world, patient)).toEqual(['ECG']);

  await meera.setOffline(true);
  await restartInRecords(meera);
  await meera.tap(/^ECG/);
  await meera.sees('Works offline');
  expect(await storedOnPhone(meera, 'files')).toHaveLength(1);
});

test('acceptance check 11: in airplane mode, 5,000 cached records and metrics show, the queue survives, and booking says "You’re offline"', async ({
  open,
  world,
}) => {
  const { patient, doctor } = await makeHospital(world);
  await makeSlot(world, doctor);
  await Promise.all([makeManyRecords(world, patient, 5000), makeManyMetrics(world, patient, 5000)]);
  await makeRecord(world, patient, { title: 'Left knee', bytes: await sidewaysJpeg() });
  const meera = await open(patient);
  await meera.page.addInitScript(refuseValuesOver2MB);
  await seesPastEntries(meera);
  await meera.openTab('Records');
  await meera.tap(/^Left knee/);
  await meera.sees('Works offline');
  await meera.tap('Back');
  await meera.setOffline(true);
  await uploadPaper(meera, 'ECG.pdf');
  await meera.sees('Will upload when online');

  await meera.restart();
  await seesPastEntries(meera);
  await meera.tap(/^Doctors/);
  await expect(meera.page.getByRole('alert').getByText("You're offline")).toBeVisible();
  await meera.sees('This needs a connection');
  await meera.tap('Back');
  await meera.openTab('Records');
  await meera.sees('Will upload when online');
  expect(await meera.text(/^Sugar reading/).count()).toBeLessThan(100);
  await meera.tap('Left knee Prescription · Meera · 7 Jan');
  await expectPicture(meera.page.getByLabel('Left knee'), '48×64');
  await meera.tap('Back');
  await meera.type('Search by title', '5000 sugar');
  await meera.sees('Sugar reading 5000');

  const stored = (await storedOnPhone(meera, 'storage')).flatMap(value => [
    value,
    Buffer.from(value, 'hex'),
  ]);
  expect(stored.length).toBeGreaterThan(0);
  expect(stored.some(value => /Left knee|Meera/.test(value))).toBe(false);

  await meera.setOffline(false);
  await expect.poll(() => titlesOf(world, patient)).toContain('ECG');
});

test('after a 401, the next person sees and sends nothing of the last, whose upload waits for them', async ({
  open,
  world,
}) => {
  const [meera, arun] = [await makePatient(world), await makePatient(world, { name: 'Arun Rao' })];
  await makeRecord(world, meera, { title: 'Her biopsy' });
  await makeRecord(world, arun, { title: 'His tablets' });
  const phone = await open(meera);
  await phone.openTab('Records');
  await phone.tap(/^Her biopsy/);
  await phone.sees('Works offline');
  await phone.tap('Back');
  await phone.page.route('**/api/records', route => route.abort());
  await uploadPaper(phone, 'Her scan.pdf');
  await phone.sees('Upload failed');

  let slow;
  await phone.page.route('**/api/records/changes*', route =>
    slow ? route.continue() : (slow = route)
  );
  // The app asks nothing new while an earlier request is still under way.
  await expect.poll(() => phone.returnToApp().then(() => Boolean(slow))).toBe(true);
  await makeRecord(world, meera, { title: 'Her late report' });
  const response = await slow.fetch();
  expect(await response.text()).toContain('Her late report');
  await deleteSessionsOf(world.database, meera.id);
  await phone.returnToApp();

  await phone.signIn(arun.phone);
  await phone.openTab('Records');
  await phone.sees('His tablets');
  await slow.fulfill({ response });
  await phone.page.unrouteAll();
  await phone.returnToApp();
  await phone.setOffline(true);
  await phone.doesNotSee(/Her |Meera|to send/);
  await restartInRecords(phone);
  await phone.sees('His tablets');
  await phone.doesNotSee(/Her |Meera|to send/);
  expect(await storedOnPhone(phone, 'files')).toHaveLength(1);

  await phone.setOffline(false);
  await phone.openTab('Settings');
  await phone.tap('Sign out');
  await phone.tap('Sign out');
  expect([await titlesOf(world, arun), await titlesOf(world, meera)]).toEqual([
    ['His tablets'],
    ['Her biopsy', 'Her late report'],
  ]);
  await phone.signIn(meera.phone);
  await expect.poll(() => titlesOf(world, meera)).toContain('Her scan');
});

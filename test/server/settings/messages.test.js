import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';

import { SMTPServer } from 'smtp-server';

import { LANGUAGES } from '../../../rules/accounts.js';
import { NOTICE_KINDS } from '../../../rules/notices.js';
import { after, HOUR, MINUTE } from '../../../rules/time.js';
import { mailContent } from '../../../server/localization/mailTemplates.js';
import { SMS_TEMPLATES, smsText } from '../../../server/localization/smsTemplates.js';
import { notify } from '../../../server/operations/notices/notify.js';
import { createSmtpMail } from '../../../server/services/smtpMail.js';
import { freePort } from '../../support/freePort.js';
import { makeCity, makeDoctor, makePartner, makePatient } from '../../support/make.js';
import { makeVisit } from '../../support/makeAppointments.js';
import { makeOrder, makeShop } from '../../support/makeOrders.js';
import { makeTeleconsult, makeTelePair } from '../../support/makeTeleconsults.js';
import { worldForFile } from '../../support/worldForFile.js';

const world = await worldForFile();
const { clock, database, mail, sms } = world;

const DETAILS = { orderNumber: 2048, amountPaise: 12450050, start: '2027-01-08T05:00:00Z' };
const tell = ({ id }, kind) =>
  notify(database, { userId: id, kind, details: DETAILS, at: clock.now() });
const templatesTo = (inbox, recipient) =>
  inbox.sent.filter(({ to }) => to === recipient).map(({ template }) => template);

test('every notice has a text for each of its channels, in each language', () => {
  for (const [template, { channels }] of Object.entries(NOTICE_KINDS)) {
    for (const language of LANGUAGES) {
      const message = { template, language, details: DETAILS };
      if (channels.includes('sms'))
        assert.match(smsText(message), language === 'en' ? /^[ -z]+$/ : /कुशल/);
      if (channels.includes('email')) assert.match(mailContent(message).text, /₹1,24,500.50/);
    }
  }
  assert.match(
    smsText({ template: 'appointment_reminder', language: 'en', details: DETAILS }),
    /8 Jan, 10:30 am/
  );
});

test('the docs list every SMS text as an operator must register it', async () => {
  const docs = await readFile(new URL('../../../docs/operations.md', import.meta.url), 'utf8');
  for (const wording of Object.values(SMS_TEMPLATES).flatMap(Object.values)) {
    assert.ok(docs.includes(wording.replace(/{\w+}/g, '{#var#}')), wording);
  }
});

test('a muted channel stays silent, and the others speak once, in the user’s language', async () => {
  const patient = await makePatient(world, { email: 'meera@example.com' });
  await patient.patch('/me', { language: 'hi', muted: ['orders:sms', 'refills:app'] });
  for (const kind of ['order_placed', 'order_rejected', 'refill_due']) await tell(patient, kind);
  await Promise.all([world.runJobs(), world.runJobs()]);

  assert.deepEqual(templatesTo(sms, patient.phone), ['refill_due']);
  assert.match(sms.lastTo(patient.phone).text, /मासिक/);
  assert.deepEqual(templatesTo(mail, patient.email), ['order_placed']);
  assert.deepEqual(
    (await patient.get('/notices')).items.map(({ kind }) => kind),
    ['order_rejected', 'order_placed']
  );
});

test('reading notices leaves a newer one unread', async () => {
  const patient = await makePatient(world);
  await tell(patient, 'order_accepted');
  const { items } = await patient.get('/notices');
  await tell(patient, 'order_delivered');

  await patient.post('/notices/read', { upToId: items[0].id });
  assert.equal((await patient.get('/notices')).unreadCount, 1);
});

test('a reminder waits for a gateway that is down, and is dropped if its visit is cancelled', async () => {
  const { id: cityId } = await makeCity(world);
  const { id: partnerId } = await makePartner(world, { type: 'clinic', cityId });
  const book = async () => {
    const patient = await makePatient(world, { cityId });
    const start = after(clock.now(), 25 * HOUR);
    return {
      patient,
      visit: await makeVisit(world, patient, await makeDoctor(world, { partnerId }), { start }),
    };
  };
  const [kept, cancelled] = [await book(), await book()];

  sms.isDown = true;
  clock.advance(HOUR);
  await world.runJobs();
  await world.runJobs();
  await cancelled.patient.post(`/appointments/${cancelled.visit.id}/status`, {
    status: 'cancelled',
  });
  sms.isDown = false;
  clock.advance(MINUTE);
  await world.runJobs();

  assert.deepEqual(templatesTo(sms, kept.patient.phone), ['appointment_reminder']);
  assert.ok(!templatesTo(sms, cancelled.patient.phone).includes('appointment_reminder'));
});

test('a call to join is sent while the room is open, and not after', async () => {
  const pair = await makeTelePair(world);
  const { id: appointmentId, start } = await makeTeleconsult(world, pair);
  const { id: userId, phone } = pair.patient;

  for (const minutes of [59, 61]) {
    clock.set(after(start, minutes * MINUTE));
    await notify(database, {
      userId,
      kind: 'call_ready',
      details: { appointmentId, start },
      at: clock.now(),
    });
    await world.runJobs();
    assert.equal(templatesTo(sms, phone).filter(name => name === 'call_ready').length, 1);
  }
});

test('an order that was never paid lapses with a notice, and no SMS', async () => {
  const { patient, pharmacy } = await makeShop(world);
  await makeOrder(world, patient, pharmacy, { status: 'pending_payment' });
  clock.advance(HOUR);
  await world.runJobs();
  await world.runJobs();

  assert.deepEqual(
    (await patient.get('/notices')).items.map(({ kind }) => kind),
    ['order_unpaid']
  );
  assert.deepEqual(templatesTo(sms, patient.phone), []);
});

test('an e-mail address counts only with the code that was sent to it', async () => {
  const patient = await makePatient(world);
  await assert.rejects(patient.post('/me/email/code', { email: 'a@b.in\nBcc: c@d.in' }), {
    code: 'bad_email',
  });
  await patient.post('/me/email/code', { email: ' Arun@Example.com ' });
  const { code } = mail.lastTo('arun@example.com').details;

  assert.equal((await patient.get('/me')).email, null);
  await assert.rejects(patient.put('/me/email', { email: 'other@example.com', code }), {
    code: 'wrong_code',
  });
  assert.equal(
    (await patient.put('/me/email', { email: 'arun@example.com', code })).email,
    'arun@example.com'
  );
  assert.equal((await patient.delete('/me/email')).email, null);
});

test('mail reaches a real SMTP listener, and is off without one', async t => {
  const received = [];
  const listener = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onData: async (stream, { envelope }, done) => {
      received.push({
        to: envelope.rcptTo.map(({ address }) => address),
        source: await text(stream),
      });
      done();
    },
  });
  const port = await freePort();
  await new Promise(resolve => listener.listen(port, '127.0.0.1', resolve));
  t.after(() => listener.close());

  const smtp = createSmtpMail({
    smtpUrl: `smtp://127.0.0.1:${port}`,
    publicUrl: 'https://kushal.example',
  });
  await smtp.send({
    to: 'meera@example.com',
    template: 'order_placed',
    language: 'en',
    details: DETAILS,
  });

  assert.deepEqual(received[0].to, ['meera@example.com']);
  assert.match(received[0].source, /^Subject: Receipt for order K-2048/m);
  assert.match(received[0].source, /^From: Kushal <no-reply@kushal.example>/m);
  assert.equal(createSmtpMail({}), null);
});

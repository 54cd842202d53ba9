import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { unescapeBuffer } from 'node:querystring';
import { test } from 'node:test';

import { smsText } from '../../server/localization/smsTemplates.js';
import { createKannelSms } from '../../server/services/kannelSms.js';
import { eventually } from '../support/eventually.js';
import { freePort } from '../support/freePort.js';
import { scratchFolder, startProgram } from './support/startProgram.js';

const META_DATA = '?smpp?pe_id=1101234567890123456&template_id=1107654321098765432';
const [admin, boxes, carrierPort, sendsms] = await Promise.all([1, 2, 3, 4].map(freePort));

const cwd = scratchFolder();
await writeFile(
  join(cwd, 'kannel.conf'),
  `group = core
admin-port = ${admin}
admin-interface = 127.0.0.1
admin-password = made-up
smsbox-port = ${boxes}
smsbox-interface = 127.0.0.1
access-log = access.log
access-log-format = "%P %D"

group = smsc
smsc = fake
port = ${carrierPort}
our-host = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = ${sendsms}
sendsms-interface = 127.0.0.1

group = sendsms-user
username = kushal
password = made-up
max-messages = 4
concatenation = true
`
);

const bearerbox = await startProgram('bearerbox', ['kannel.conf'], { cwd });
await eventually(() => bearerbox.output().includes('MAIN: Start-up done'));
await startProgram('smsbox', ['kannel.conf'], { cwd });
const carrier = await startProgram('fakesmsc', [
  '-H',
  '127.0.0.1',
  '-r',
  carrierPort,
  '-m',
  '0',
  '1 2 text unused',
]);

const settings = {
  smsUrl: `http://127.0.0.1:${sendsms}/cgi-bin/sendsms`,
  smsUsername: 'kushal',
  smsPassword: 'made-up',
  smsSender: 'KUSHAL',
  smsMetaData: { sign_in_code_en: META_DATA },
};
await eventually(() => fetch(settings.smsUrl));

const codeFor = (to, language) => ({
  to,
  template: 'sign_in_code',
  details: { code: '482731' },
  language,
});

/** The coding and the body of the message, as the fake carrier prints them. */
const carried = async message => {
  await createKannelSms(settings).send(message);
  const line = new RegExp(`<KUSHAL \\${message.to} (\\S+) (.*)>`);
  return (await eventually(() => carrier.output().match(line))).slice(1);
};

test('an English message reaches the carrier as plain text, with its DLT ids', async () => {
  const message = codeFor('+919000012345', 'en');
  assert.deepEqual(await carried(message), ['text', smsText(message)]);
  assert.ok((await readFile(join(cwd, 'access.log'), 'utf8')).includes(META_DATA));
});

test('a Hindi message reaches the carrier whole', async () => {
  const message = codeFor('+919000012346', 'hi');
  const [coding, body] = await carried(message);
  assert.equal(coding, 'ucs-2');
  assert.equal(new TextDecoder('utf-16be').decode(unescapeBuffer(body, true)), smsText(message));
});

test('a wrong password is a failure', async () => {
  const sms = createKannelSms({ ...settings, smsPassword: 'wrong' });
  await assert.rejects(sms.send(codeFor('+919000012347', 'en')), { code: 'sms_403' });
});

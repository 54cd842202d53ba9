import { before, MINUTE, SECOND } from '../../rules/time.js';
import { makeRecord } from '../support/makeRecords.js';
import { makeTeleconsult, makeTelePair } from '../support/makeTeleconsults.js';
import { expect, TABLET, test } from './support/journey.js';
import { watchingMedia, WITH_MEDIA } from './support/media.js';
import { openPayPage } from './support/openPayPage.js';
import { picked } from './support/papers.js';

const ENDED = ['audio ended', 'video ended'];
const NO_CAMERA = { permissions: ['microphone'] };

test('acceptance check 7: join is disabled 15 minutes ahead, and 5 minutes ahead the call connects', async ({
  open,
  world,
}) => {
  const pair = await makeTelePair(world);
  await pair.patient.patch(`/members/${pair.patient.memberId}`, { allergies: 'Penicillin' });
  await makeRecord(world, pair.patient, { type: 'scan', title: 'Left knee X-ray' });
  const { start } = await makeTeleconsult(world, pair, {
    inMinutes: 15,
    reason: 'Knee pain on stairs',
  });

  const [meera, noor] = await Promise.all([
    open(pair.patient, WITH_MEDIA).then(watchingMedia),
    open(pair.doctor.user, { ...WITH_MEDIA, viewport: TABLET }).then(watchingMedia),
  ]);
  await expect(meera.control('Join call')).toBeDisabled();
  await meera.sees(/The room opens in [2-5]:/);
  world.clock.set(before(start, 10 * MINUTE + 2 * SECOND));
  await meera.returnToApp();
  await expect(meera.control('Join call')).toBeEnabled();

  world.clock.set(before(start, 5 * MINUTE));
  await meera.tap('Join call');
  await meera.sees('Waiting for Dr Noor Velankar');
  await meera.sees(`Reg. no. ${pair.doctor.registrationNo}`);
  await meera.tap(/^Share a record/);
  await meera.sees('Gallery');
  await meera.doesNotSee('Take a photo');
  await meera.tap(/Left knee X-ray/);
  await meera.sees('Shared: Left knee X-ray');

  await noor.returnToApp();
  await noor.sees('Waiting for you');
  await noor.tap('Join call');
  await Promise.all([meera, noor].flatMap(side => [side.hears(), side.seesVideo()]));

  await meera.tap('Mute');
  await meera.tap('Camera');
  await noor.sees('Meera is muted');
  await noor.sees('Meera’s camera is off');
  expect(await meera.tracks()).toEqual(['audio off', 'video off']);

  await meera.changeNetwork();
  await meera.tap('Mute');
  await noor.doesNotSee('Meera is muted');
  await meera.seesVideo();
  await noor.hears();

  await noor.tap(/^Patient’s details/);
  for (const text of [
    '42 years · Female',
    'Knee pain on stairs',
    'Penicillin',
    'Left knee X-ray',
  ]) {
    await expect(noor.page.getByRole('dialog')).toContainText(text);
  }
  await noor.tap(/Left knee X-ray/);
  await expect(noor.page.getByRole('dialog')).toHaveCount(0);
  await noor.hears();
  await noor.tap('Back');
  await noor.tap('Close');

  await meera.tap('End call');
  await noor.sees('Call ended');
  await meera.sees('Order medicines');
  expect([await meera.tracks(), await noor.tracks()]).toEqual([ENDED, ENDED]);

  await noor.tap('Send a prescription');
  await noor.pickFiles('File', [picked('Knee exercises.pdf')]);
  await noor.tap('Send to patient');
  await noor.sees('Sent to the patient’s Records');
  expect((await pair.patient.get('/records')).items).toContainEqual(
    expect.objectContaining({ title: 'Knee exercises', type: 'prescription' })
  );
  await noor.tap('Back');
  await noor.tap('Mark completed');
  await noor.tap('Complete visit');
  await noor.sees(/^Completed$/);
});

test('a patient pays for an audio call now, which asks neither side for the camera', async ({
  open,
  world,
}) => {
  const pair = await makeTelePair(world);
  const [meera, noor] = await Promise.all(
    [pair.patient, pair.doctor.user].map(user => open(user, NO_CAMERA).then(watchingMedia))
  );
  await noor.tap(/^Available now/);
  await noor.sees(/On until 9:3\d am/);

  await meera.tap(/Teleconsult/);
  await meera.sees('Within 10 minutes');
  await meera.tap(/^Dr Noor Velankar/);
  await meera.tap('Audio call');
  await meera.type('What should the doctor know?', 'Twisted ankle');
  await meera.tap('Pay ₹400');
  await meera.sees('Tick the box to continue.');
  await meera.tap(/^I agree/);
  const processor = await openPayPage(meera, 'Pay ₹400');
  await meera.sees('left to pay');
  await processor.tap(/^Pay/);
  await meera.returnToApp();

  await meera.tap('Join call');
  await meera.sees('Full refund if the doctor does not join.');
  await noor.returnToApp();
  await noor.tap('Join call');
  await meera.sees('You are connected.');
  await Promise.all([meera.hears(), noor.hears()]);
  expect([await meera.tracks(), await noor.tracks()]).toEqual([['audio on'], ['audio on']]);

  const [{ id }] = (await pair.patient.get('/appointments')).items;
  await pair.doctor.user.post(`/appointments/${id}/status`, { status: 'completed' });
  await meera.returnToApp();
  await meera.sees('Call ended');
  await meera.sees('Order medicines');
});

test('a refused camera leads to audio only, and going back stops every track, even during the prompt', async ({
  open,
  world,
}) => {
  const pair = await makeTelePair(world);
  await makeTeleconsult(world, pair);
  const [meera, noor] = await Promise.all([
    open(pair.patient, NO_CAMERA).then(watchingMedia),
    open(pair.doctor.user, WITH_MEDIA).then(watchingMedia),
  ]);

  const allow = await noor.holdCameraPrompt();
  await noor.tap('Join call');
  await noor.sees('Getting ready');
  await noor.tap('Back');
  await noor.doesNotSee('Getting ready');
  await allow();
  await expect.poll(noor.tracks).toEqual(ENDED);

  await meera.tap('Join call');
  await meera.sees('Kushal cannot use the camera');
  await expect(meera.control('Open phone settings')).toBeVisible();
  await meera.tap('Continue with audio only');
  await noor.tap('Join call');
  await Promise.all([meera.hears(), noor.hears()]);

  await noor.tap('Back');
  await noor.tap('Leave');
  await meera.sees('Call ended');
  expect(await meera.tracks()).toEqual(['audio ended', 'audio ended']);
  expect(await noor.tracks()).toEqual([...ENDED, ...ENDED]);
});

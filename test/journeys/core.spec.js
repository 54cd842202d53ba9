import { layoutFaults } from '../screens/support/layoutFaults.js';
import { makePartner, makeSlot } from '../support/make.js';
import { makeHospital, makeLabPrice } from '../support/makeAppointments.js';
import { makeLabTest, makeMedicine } from '../support/makeCatalogue.js';
import { pdfSaying } from '../support/makeRecords.js';
import { expect, SMALL_PHONE, test } from './support/journey.js';
import { openPayPage } from './support/openPayPage.js';
import { wordsIn } from './support/wordsIn.js';

const t = wordsIn('hi');
const PHONE = '+919876501234';
const TIME = 'सुबह 10:30';

const makeTown = async world => {
  const { cityId, doctor } = await makeHospital(world);
  const [pharmacy, lab] = await Promise.all(
    ['pharmacy', 'lab'].map(type => makePartner(world, { type, cityId }))
  );
  await makeMedicine(world, {
    name: 'Telmora 40',
    salt: 'Telmisartan',
    sale: 'prescription',
    stockedBy: [pharmacy],
  });
  await makeLabPrice(world, lab, await makeLabTest(world, { name: 'Thyroid profile' }));
  await makeSlot(world, doctor, { start: '2027-01-08T10:30+05:30' });
  await makeSlot(world, lab, { start: '2027-01-09T10:30+05:30' });
};

test('a newcomer does the core job in Hindi at 360 px, with nothing clipped and nothing personal logged', async ({
  open,
  world,
}) => {
  await makeTown(world);
  const kamala = await open({ phone: PHONE }, { viewport: SMALL_PHONE, locale: 'hi-IN' });
  const signedRequest = kamala.page.waitForRequest(request => request.headers().authorization);

  const tap = async name => {
    await kamala.control(name).first().waitFor();
    await expect.poll(() => kamala.page.evaluate(layoutFaults)).toEqual([]);
    await kamala.tap(name);
  };
  const openTile = name => tap(new RegExp(`^${t(`home:tiles.${name}.title`)}`));
  const bookAndGoHome = async () => {
    await tap(TIME);
    await tap(new RegExp(t('booking:book.label', { moment: `.*${TIME}` })));
    await kamala.sees(t('appointments:change.reschedule'));
    await tap(t('common:back'));
  };

  await test.step('orders a medicine', async () => {
    await openTile('medicines');
    await tap('Bengaluru');
    await kamala.type(t('medicines:search.label'), 'telmisartan');
    await tap(t('medicines:cart.add', { name: 'Telmora 40' }));
    await tap(t('medicines:cart.view'));
    await tap(t('medicines:cart.checkout'));
    await tap(t('medicines:addresses.add'));
    await kamala.type(t('medicines:addresses.line'), '7, Gulmohar Marg');
    await kamala.type(t('medicines:addresses.pinCode'), '५६००११');
    await tap(t('common:save'));
    await tap(t('medicines:checkout.attach'));
    await kamala.pickFiles(t('records:sources.file'), {
      name: 'Raktchap parcha.pdf',
      mimeType: 'application/pdf',
      buffer: pdfSaying('Rx'),
    });
    await tap(t('medicines:checkout.pay', { amount: '₹80' }));

    await kamala.type(t('common:member.name'), 'Kamala Irungal');
    await kamala.pickDate(t('common:member.dob'), '1961-08-15');
    await tap(t('common:sexes.female'));
    const bank = await openPayPage(kamala, t('common:patient.saveAndContinue'));
    await bank.tap(/^Pay/);
    await kamala.sees(t('orders:notes.placed', { amount: '₹80' }));
    await tap(t('common:back'));
  });

  await test.step('books a doctor and a lab', async () => {
    await openTile('doctors');
    await tap(`${t('booking:doctor.book')}, Dr Anjali Devrukh`);
    await bookAndGoHome();

    await openTile('labs');
    await tap(/^Thyroid profile/);
    await tap(t('booking:labs.chooseTime', { amount: '₹700' }));
    await bookAndGoHome();
  });

  await openTile('records');
  await tap(/^Raktchap parcha/);
  await tap(t('records:share.title'));

  const log = world.logLines.join('');
  const token = (await signedRequest).headers().authorization.replace('Bearer ', '');
  const { code } = world.sms.sent[0].details;
  expect(log).toContain('"route":"/orders","status":201');
  expect(log).not.toContain(token);
  expect(log).not.toMatch(
    new RegExp(`\\b${code}\\b|${PHONE.slice(3)}|Kamala|Gulmohar|Raktchap|Telm|Thyroid|Anjali`, 'i')
  );
});

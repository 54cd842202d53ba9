import { after, MINUTE } from '../../rules/time.js';
import { makeCity, makePartner, makePatient, makeSlot } from '../support/make.js';
import { makeHospital, makeLabPrice, makeVisit } from '../support/makeAppointments.js';
import { makeLabTest } from '../support/makeCatalogue.js';
import { expect, test } from './support/journey.js';

const FRIDAY = '2027-01-08T10:30+05:30';
const BOOK_FRIDAY = 'Book Fri 8 Jan, 10:30 am';

const pickTime = async (person, time) => {
  await person.tap(/^Doctors/);
  await person.tap('Book, Dr Anjali Devrukh');
  await person.tap(time);
};

test('acceptance check 5: of two people on one slot, one books in four taps and one sees "slot just taken"', async ({
  open,
  world,
}) => {
  const { cityId, doctor, patient } = await makeHospital(world);
  for (const start of [FRIDAY, '2027-01-08T10:45+05:30', '2027-01-11T17:00+05:30']) {
    await makeSlot(world, doctor, { start });
  }
  const rival = await makePatient(world, { cityId, name: 'Tara Menezil' });
  const lucknow = await makeCity(world, { name: 'Lucknow' });
  await rival.post('/members', { name: 'Kamala', relation: 'parent', cityId: lucknow.id });
  const [meera, tara] = await Promise.all([open(patient), open(rival)]);
  await Promise.all([pickTime(meera, '10:30 am'), pickTime(tara, '10:30 am')]);

  await meera.tap(BOOK_FRIDAY);
  await meera.sees('₹200 after the visit');
  await tara.tap(BOOK_FRIDAY);
  await tara.sees('slot just taken');
  await expect(tara.control('10:30 am')).toHaveCount(0);
  await expect(tara.control('10:45 am')).toBeVisible();

  await test.step('switching to a parent’s city goes back to search there', async () => {
    await tara.tap(/^For /);
    await tara.tap(/^Kamala/);
    await tara.tap('Switch to Lucknow');
    await expect(tara.control('City, Lucknow')).toBeVisible();
  });

  await test.step('the winner reschedules, then cancels', async () => {
    await meera.tap('Reschedule');
    await meera.tap('Mon 11 Jan, 1 free');
    await meera.tap('5:00 pm');
    await meera.tap('Move to Mon 11 Jan, 5:00 pm');
    await meera.sees('Rescheduled');
    await meera.tap('Cancel visit');
    await meera.tap('Yes, cancel');
    await meera.sees('You cancelled this');
    await meera.tap('Back');
    await meera.sees('Namaste');
    await meera.doesNotSee('Next appointment');
  });
});

test('acceptance check 3: a ₹1,000 test at 10%, 50% and 30% off is listed as ₹500, ₹700, ₹900', async ({
  open,
  world,
}) => {
  const { cityId, doctor, patient } = await makeHospital(world);
  const labTest = await makeLabTest(world, {
    name: 'Thyroid profile',
    preparation: 'Come fasting.',
  });
  for (const discountPct of [10, 50, 30]) {
    const lab = await makePartner(world, { type: 'lab', cityId });
    await makeLabPrice(world, lab, labTest, { discountPct });
    if (discountPct < 50) await makeSlot(world, lab, { start: FRIDAY });
  }
  const father = { name: 'Raghav Nadkar', relation: 'parent', dob: '1955-03-02', sex: 'male' };
  const { id: memberId } = await patient.post('/members', father);
  await makeVisit(world, patient, doctor, { memberId, status: 'completed' });

  const meera = await open(patient);
  await meera.openTab('Bookings');
  await meera.tap('Past');
  await meera.tap(/for Raghav/);
  await meera.tap(/^Book a lab test/);
  await meera.type('Search tests and scans', 'thyriod');
  await meera.tap(/^Thyroid profile/);
  await expect(meera.control(/Accredited/)).toHaveText([/₹500/, /₹700/, /₹900/]);

  await test.step('the cheapest lab that has a free time is chosen already', () =>
    meera.tap('Choose a time · ₹700'));

  await test.step('the follow-up is booked for the same member, once, though a reply is lost', async () => {
    await meera.tap('10:30 am');
    const loseReply = route => route.fetch().then(() => route.abort());
    await meera.page.route('**/api/appointments', loseReply, { times: 1 });
    await meera.tap(BOOK_FRIDAY);
    await meera.sees('Kushal is not answering');
    await meera.tap(BOOK_FRIDAY);
    await meera.sees('How to prepare');
    expect((await patient.get('/appointments?kind=lab')).items).toMatchObject([
      { memberId, pricePaise: 70000 },
    ]);
  });
});

test('acceptance check 6: 90 minutes before an appointment its cancel button is disabled', async ({
  open,
  world,
}) => {
  const { doctor } = await makeHospital(world);
  await makeSlot(world, doctor, { start: '2027-01-07T09:30+05:30' });
  const { start } = await makeSlot(world, doctor, { start: '2027-01-07T11:05+05:30' });
  const meera = await open(await makePatient(world));

  await test.step('a time that passes while the picker is open is refused', async () => {
    await meera.tap(/^Doctors/);
    await meera.tap('Bengaluru');
    await meera.tap('Book, Dr Anjali Devrukh');
    await meera.tap('9:30 am');
    await meera.tap(/^Book Thu/);
    world.clock.set(after(start, -90 * MINUTE));
    await meera.tap('Book anyway');
    await meera.sees('That time has already passed');
    await expect(meera.control('9:30 am')).toHaveCount(0);
  });

  await test.step('offline, booking is disabled', async () => {
    await meera.tap('11:05 am');
    await meera.setOffline(true);
    await meera.sees("You're offline");
    await expect(meera.control(/^Book Thu/)).toBeDisabled();
    await meera.setOffline(false);
  });

  await meera.tap(/^Book Thu/);
  await meera.tap('Book anyway');
  await expect(meera.control('Cancel visit')).toBeDisabled();
  await meera.sees('Call the desk on +91');

  await test.step('after a restart offline, it opens as Home last saw it', async () => {
    const [{ id }] = (await doctor.user.get('/appointments')).items;
    await doctor.user.post(`/appointments/${id}/status`, { status: 'confirmed' });
    await meera.tap('Back');
    await meera.doesNotSee('Cancel visit');
    await meera.sees(/^Confirmed$/);
    await meera.setOffline(true);
    await meera.restart();
    await meera.sees('Saved copy');
    await meera.tap(/for Meera/);
    await meera.sees('12, 4th Main Road');
    await meera.doesNotSee('Waiting for confirmation');
  });
});

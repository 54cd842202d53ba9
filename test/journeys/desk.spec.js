import { makeConcierge, makePartner, makeStaff } from '../support/make.js';
import { bookSlot, makeHospital, makeVisit } from '../support/makeAppointments.js';
import { makeLabTest } from '../support/makeCatalogue.js';
import { pdfSaying } from '../support/makeRecords.js';
import { hoursFrom, scheduleFor } from '../support/makeSchedules.js';
import { expect, TABLET, test } from './support/journey.js';

const FRIDAY = '2027-01-08';
const onTablet = { viewport: TABLET };

const sendPdf = async (person, title) => {
  const file = { name: `${title}.pdf`, mimeType: 'application/pdf', buffer: pdfSaying(title) };
  await person.pickFiles('File', [file]);
  await person.tap('Send to patient');
  await expect(person.control(`Withdraw ${title}`)).toBeVisible();
  await person.tap('Back');
};

test('acceptance check 4: completing a ₹600 visit puts +₹200 in the wallet, exactly once', async ({
  open,
  world,
}) => {
  const { desk, doctor, patient } = await makeHospital(world, { feePaise: 60000 });
  const { id } = await makeVisit(world, patient, doctor, { status: 'confirmed' });
  const [kiran, meera] = await Promise.all([open(desk), open(patient)]);
  await meera.sees('Next appointment');
  await meera.openTab('Wallet');
  await meera.openTab('Bookings');

  await kiran.tap(/^Meera Nadkar/);
  await kiran.sees('₹600');
  await kiran.tap('Mark completed');

  await test.step('the reply is lost, so the desk completes it again', async () => {
    const loseReply = route => route.fetch().then(() => route.abort());
    await kiran.page.route('**/status', loseReply, { times: 1 });
    await kiran.tap('Complete visit');
    await kiran.sees('Kushal is not answering');
    await Promise.all([kiran.page.waitForResponse('**/status'), kiran.tap('Complete visit')]);
    await kiran.doesNotSee('Is the visit over?');
    await kiran.sees('Completed');
  });

  await test.step('a later change of fee or offer leaves the credit alone', async () => {
    await kiran.tap('Close');
    await kiran.openTab('Fees');
    await kiran.tap(/^Cash back on visits/);
    await kiran.tap(/^Dr Anjali Devrukh/);
    await kiran.type('Fee for a visit in person', '150');
    await kiran.tap('Save');
    await kiran.sees('₹150');
    await kiran.sees('New bookings earn none');
  });

  await meera.openTab('Wallet');
  await expect(meera.text('+₹200')).toHaveCount(1);
  expect((await patient.get('/wallet')).items).toMatchObject([
    { amountPaise: 20000, reason: 'opd_cashback', appointmentId: id },
  ]);

  await test.step('the other tabs have caught up too', async () => {
    await meera.openTab('Bookings');
    await meera.sees('No upcoming appointments');
    await meera.openTab('Home');
    await meera.sees('Namaste');
    await meera.doesNotSee('Next appointment');
  });
});

test('a lab visit is priced, booked, confirmed, looked after, reported and followed up', async ({
  open,
  world,
}) => {
  const { cityId, patient } = await makeHospital(world);
  const lab = await makePartner(world, { type: 'lab', name: 'Blue Myna Labs', cityId });
  const labDesk = await makeStaff(world, lab);
  await makeLabTest(world, { name: 'Thyroid profile' });
  await scheduleFor(labDesk, lab).setHours(hoursFrom(8, 9, { mode: 'lab', seats: 2 }));
  const [ritu, meera] = await Promise.all([open(labDesk, onTablet), open(patient)]);

  await test.step('the lab lists the test', async () => {
    await ritu.openTab('Prices');
    await ritu.tap('Add a test');
    await ritu.tap(/^Thyroid profile/);
    await ritu.type('Listed price', 'Rs. 1,000/-');
    await ritu.type('Discount', '60');
    await ritu.tap('Save');
    await ritu.sees('Enter a whole number from 0 to 50.');
    await ritu.type('Discount', '34%');
    await ritu.tap('Save');
    await ritu.sees('Every test is listed');
  });

  await test.step('the family books it', async () => {
    await meera.tap(/^Labs/);
    await meera.tap(/^Thyroid profile/);
    await meera.tap('Choose a time · ₹660');
    await meera.tap('8:30 am');
    await meera.tap('Book Fri 8 Jan, 8:30 am');
    await meera.sees('Waiting for confirmation');
  });

  await test.step('the desk confirms', async () => {
    await ritu.openTab('Bookings');
    await ritu.tap(/Meera Nadkar/);
    await ritu.tap('Confirm');
    await expect(ritu.control('No-show')).toBeDisabled();
  });

  await test.step('a concierge takes the visit, does its tasks and attaches the bill', async () => {
    const joseph = await open(await makeConcierge(world, { cityId }));
    await joseph.openTab('Open queue');
    await joseph.tap(/^Meera Nadkar/);
    await joseph.tap('Take this visit');
    await joseph.sees('The queue is empty');
    await joseph.tap('Close');
    await joseph.openTab('My tasks');
    await joseph.tap(/^Meera Nadkar/);
    await joseph.sees('₹660 at the desk');
    await joseph.doesNotSee('Thyroid');
    for (const task of [/^Registration/, /^Documentation/, /^Bill payment/]) {
      await joseph.tap(task);
      await expect(joseph.control(task)).toBeChecked();
    }
    await joseph.tap('Attach the bill');
    await sendPdf(joseph, 'Counter bill');
    await joseph.tap('Close');
    await joseph.sees('Nothing to do');
  });

  await test.step('the desk completes the visit and sends the report', async () => {
    await ritu.tap('Mark completed');
    await ritu.tap('Complete visit');
    await ritu.tap('Attach report');
    await sendPdf(ritu, 'Thyroid report');
  });

  await meera.returnToApp();
  await expect(meera.text(/^Done$/)).toHaveCount(3);
  await meera.sees('After your test');
  await meera.tap(/^Book a doctor/);
  await meera.sees('Dr Anjali Devrukh');
  await meera.tap('Back');
  await meera.doesNotSee('Dr Anjali Devrukh');
  await meera.tap('Back');
  await meera.openTab('Records');
  await meera.sees('Thyroid report');
  await meera.sees('Counter bill');
});

test('a doctor sets hours, blocks a time and takes leave, and the patient in the way is told', async ({
  open,
  world,
}) => {
  const { desk, doctor, patient } = await makeHospital(world);
  const schedule = scheduleFor(desk, doctor);
  const anjali = await open(doctor.user, onTablet);

  await anjali.openTab('Schedule');
  await anjali.tap('Set hours');
  await anjali.tap('Add a session');
  await anjali.pickDate('From', '09:00');
  await anjali.pickDate('Until', '08:00');
  await anjali.type('Slot length', '60');
  await anjali.tap('Done');
  await anjali.sees('A session must end after it starts');
  await anjali.pickDate('Until', '12:00');
  await anjali.tap('Done');
  await anjali.tap('Save hours');
  await anjali.tap('Tomorrow, 3 free');
  await expect(anjali.control(/, Free$/)).toHaveText([/^9:00 am/, /^10:00 am/, /^11:00 am/]);

  await anjali.tap('9:00 am, Free');
  await anjali.tap('Block this time');
  await anjali.tap('Add a one-off slot');
  await anjali.pickDate('Starts at', '17:00');
  await anjali.tap('Add slot');
  await expect(anjali.control(/, Free$/)).toHaveText([/^10:00 am/, /^11:00 am/, /^5:00 pm/]);

  const { id } = await bookSlot(patient, (await schedule.free(FRIDAY))[0]);
  await anjali.tap('Add leave');
  await anjali.pickDate('First day', FRIDAY);
  await anjali.tap('Save leave');
  await anjali.sees('1 booking is in the way');
  await anjali.sees('Meera Nadkar');
  await anjali.tap('Doctor is on leave');
  await anjali.tap('Cancel and save');
  await anjali.sees('Remove the leave to open this day again.');

  const { events } = await patient.get(`/appointments/${id}`);
  expect(events.at(-1)).toMatchObject({ status: 'cancelled', reason: 'Doctor is on leave' });
  expect((await patient.get('/notices')).items).toMatchObject([{ kind: 'appointment_cancelled' }]);
});

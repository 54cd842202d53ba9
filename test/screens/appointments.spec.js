import { TEST_LOGINS } from '../../dev/demo/testLogins.js';
import { after, DAY, MINUTE } from '../../rules/time.js';
import { updateAppointment } from '../../server/queries/appointments.js';
import { makeHospital, makeVisit } from '../support/makeAppointments.js';
import { makeTeleconsult } from '../support/makeTeleconsults.js';
import { capture } from './support/capture.js';
import { tour } from './support/tour.js';

tour('the Bookings tab and a visit', async ({ open }) => {
  const meera = await open(TEST_LOGINS.patient);
  await meera.openTab('Bookings');
  await meera.sees('Lab visit');
  await capture(meera, 'bookings', { withStates: true });

  await meera.tap(/^Tomorrow, 10:30 am/);
  await capture(meera, 'appointment', { withStates: true });
  await meera.control(/^Order medicines/).scrollIntoViewIfNeeded();
  await capture(meera, 'appointment-end');
  await meera.tap('Reschedule');
  await capture(meera, 'appointment-reschedule');
  await meera.tap('Back');
  await meera.tap('Cancel visit');
  await capture(meera, 'appointment-cancel');
  await meera.tap('Keep it');
  await meera.tap('Back');

  await meera.tap('Orders');
  await capture(meera, 'bookings-orders');
  await meera.tap('Past');
  await capture(meera, 'bookings-past');
  await meera.tap(/ for /);
  await capture(meera, 'appointment-past');
});

tour('a visit that the desk never answers', async ({ open, world }) => {
  const { doctor, patient } = await makeHospital(world);
  const { start } = await makeVisit(world, patient, doctor);
  const meera = await open(patient);
  await meera.tap(/for Meera/);
  await meera.sees('This time is yours');
  await capture(meera, 'appointment-booked');

  world.clock.set(after(start, DAY));
  await meera.returnToApp();
  await meera.sees('The desk has not closed this visit');
  await meera.sees('Book again');
  await capture(meera, 'appointment-unclosed');
});

tour('a teleconsult, its refund and an empty Bookings tab', async ({ open, world }) => {
  const cast = await makeHospital(world, { teleFeePaise: 45000 });
  const { id } = await makeTeleconsult(world, cast, {
    inMinutes: 15,
    reason: 'Dizzy since Monday',
  });
  const meera = await open(cast.patient);
  await capture(meera, 'appointment-call-home');
  await meera.openTab('Bookings');
  await meera.tap(/for Meera/);
  await capture(meera, 'appointment-call');

  const move = { status: 'cancelled', reason: 'Called to an emergency' };
  await cast.doctor.user.post(`/appointments/${id}/status`, move);
  await meera.returnToApp();
  await meera.sees('The doctor cancelled this');
  await capture(meera, 'appointment-refund');
  await meera.tap('Back');
  await meera.sees('No upcoming appointments');
  await capture(meera, 'bookings-empty');
});

tour('an "Available now" call whose doctor does not come', async ({ open, world }) => {
  const cast = await makeHospital(world, { teleFeePaise: 45000 });
  const { id } = await makeTeleconsult(world, cast, { inMinutes: 1 });
  await updateAppointment(world.database, id, { instant: true });
  const meera = await open(cast.patient);
  await meera.tap(/for Meera/);
  await meera.sees('if the doctor has not joined in 10 minutes');

  world.clock.advance(11 * MINUTE);
  await meera.returnToApp();
  await meera.tap('Cancel call');
  await capture(meera, 'appointment-call-cancel');
  await meera.tap('Yes, cancel');
  await meera.sees(/^Refund (requested|processed)/);
});

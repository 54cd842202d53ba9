import { TEST_LOGINS } from '../../dev/demo/testLogins.js';
import { makeHospital } from '../support/makeAppointments.js';
import { capture } from './support/capture.js';
import { tour } from './support/tour.js';

const A_TIME = /^\d+:\d\d [ap]m$/;

tour('finding and booking a doctor', async ({ open }) => {
  const meera = await open(TEST_LOGINS.patient);
  await meera.tap(/^Doctors/);
  await meera.sees('Next free slot');
  await capture(meera, 'doctors', { withStates: true });

  await meera.tap(/^Specialty/);
  await capture(meera, 'doctors-specialty');
  await meera.tap('Cardiology');
  await meera.tap('Map');
  await capture(meera, 'doctors-map');

  await meera.type('Doctor, specialty or hospital', 'nobody');
  await meera.sees('No doctors found');
  await capture(meera, 'doctors-empty');

  await meera.type('Doctor, specialty or hospital', 'anjali');
  await meera.tap('Book, Dr Anjali Devrukh');
  await meera.tap(A_TIME);
  await meera.tap(/^Book Thu/);
  await capture(meera, 'doctor-soon');
  await meera.tap('Go back');
  await meera.tap(/^Tomorrow/);
  await meera.tap(A_TIME);
  await capture(meera, 'doctor', { withStates: true });
  await meera.tap(/^Video/);
  await meera.tap(A_TIME);
  await capture(meera, 'doctor-video');
  await meera.tap(/^Continue with/);
  await meera.sees(/^Pay ₹450/);
});

tour('comparing and booking labs', async ({ open }) => {
  const meera = await open(TEST_LOGINS.patient);
  await meera.tap(/^Labs/);
  await meera.sees('% off');
  await capture(meera, 'lab-tests', { withStates: true });
  await meera.type('Search tests and scans', 'zzzz');
  await meera.sees('No test or scan found');
  await capture(meera, 'lab-tests-empty');

  await meera.type('Search tests and scans', 'thyroid');
  await meera.tap(/^Thyroid profile/);
  await meera.sees('Lowest price first');
  await capture(meera, 'lab-compare', { withStates: true });
  await meera.tap(/^Choose a time/);
  await meera.tap(A_TIME);
  await capture(meera, 'lab-slots', { withStates: true });
});

tour('a city with no free times and no labs', async ({ open, world }) => {
  const meera = await open((await makeHospital(world)).patient);
  await meera.tap(/^Doctors/);
  await meera.tap(/^View, /);
  await meera.sees('No free times');
  await capture(meera, 'doctor-empty');
  await meera.tap('Back');
  await meera.tap('Back');

  await meera.tap(/^Labs/);
  await meera.tap(/Not in your city yet/);
  await meera.sees('No lab offers this');
  await capture(meera, 'lab-compare-empty');
});

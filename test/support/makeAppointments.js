import { moveAppointment } from '../../server/operations/appointments/moveAppointment.js';
import {
  insertRow,
  makeCity,
  makeDoctor,
  makePartner,
  makePatient,
  makeSlot,
  makeStaff,
} from './make.js';
import { makeLabTest } from './makeCatalogue.js';

const STEPS_TO = {
  booked: [],
  confirmed: ['confirmed'],
  completed: ['confirmed', 'completed'],
  cancelled: ['cancelled'],
};

/** A new city with a hospital, its desk, one doctor with the given fields, and a patient. */
export const makeHospital = async (world, doctorFields) => {
  const { id: cityId } = await makeCity(world);
  const hospital = await makePartner(world, {
    type: 'hospital',
    name: 'Champavan Hospital',
    cityId,
  });
  return {
    cityId,
    hospital,
    desk: await makeStaff(world, hospital),
    doctor: await makeDoctor(world, { partnerId: hospital.id, ...doctorFields }),
    patient: await makePatient(world, { cityId }),
  };
};

/** Lists a test at a lab, for ₹1,000 less 30% unless told otherwise. */
export const makeLabPrice = (world, lab, labTest, fields) =>
  insertRow(world, 'labPrices', {
    partnerId: lab.id,
    testId: labTest.id,
    mrpPaise: 100000,
    discountPct: 30,
    ...fields,
  });

/** Books a slot through the API, for the patient's "self" unless told otherwise. */
export const bookSlot = (patient, slot, fields) =>
  patient.post('/appointments', { slotId: slot.id, memberId: patient.memberId, ...fields });

/** An appointment on a new slot of a doctor, which the desk has moved on to `status`. */
export const makeVisit = async (world, patient, owner, options = {}) => {
  const { status = 'booked', memberId = patient.memberId, labTestId, ...slot } = options;
  const { id } = await bookSlot(patient, await makeSlot(world, owner, slot), {
    memberId,
    labTestId,
  });
  for (const step of STEPS_TO[status]) {
    const move = { status: step, by: { role: 'partner' }, at: world.clock.now() };
    await world.database.transaction(tx => moveAppointment(tx, { id }, move));
  }
  return patient.get(`/appointments/${id}`);
};

/** The same at a lab, for a new test. */
export const makeLabVisit = async (world, patient, lab, options) => {
  const labTest = await makeLabTest(world);
  await makeLabPrice(world, lab, labTest);
  return makeVisit(world, patient, lab, { labTestId: labTest.id, ...options });
};

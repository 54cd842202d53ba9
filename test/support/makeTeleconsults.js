import { after, MINUTE } from '../../rules/time.js';
import { makeCity, makeDoctor, makePatient, makeSlot } from './make.js';
import { pay } from './pay.js';

/** A patient, and a doctor with no place whose teleconsults cost ₹400. */
export const makeTelePair = async world => ({
  patient: await makePatient(world, { cityId: (await makeCity(world)).id }),
  doctor: await makeDoctor(world, {
    name: 'Dr Noor Velankar',
    specialty: 'Orthopaedics',
    teleFeePaise: 40000,
  }),
});

/** A video slot, five minutes from now unless told otherwise. */
export const makeTeleSlot = (world, doctor, { inMinutes = 5, ...fields } = {}) =>
  makeSlot(world, doctor, {
    mode: 'video',
    start: after(world.clock.now(), inMinutes * MINUTE),
    ...fields,
  });

export const holdSlot = (patient, slot, fields) =>
  patient.post('/holds', { slotId: slot.id, memberId: patient.memberId, consent: true, ...fields });

/** A paid teleconsult on a new slot, as the API gives it. */
export const makeTeleconsult = async (
  world,
  { patient, doctor },
  { inMinutes, ...fields } = {}
) => {
  const hold = await holdSlot(patient, await makeTeleSlot(world, doctor, { inMinutes }), fields);
  await pay(world, hold.payUrl);
  const { appointmentId } = await patient.get(`/holds/${hold.id}`);
  return patient.get(`/appointments/${appointmentId}`);
};

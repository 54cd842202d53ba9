import { setAvailability } from '../../server/operations/teleconsults/availableNow.js';
import { named } from './stories/cast.js';
import { TEST_LOGINS } from './testLogins.js';

const ON_CALL = [TEST_LOGINS.doctor.name, 'Dr Noor Velankar', 'Dr Sameer Ambolkar'];

/** Switches on "Available now" for a few doctors, so that a call can be tried at any hour. */
export const openTeleconsults = async context => {
  for (const name of ON_CALL) {
    const { id: doctorId, teleEnabled } = await named(context, 'doctors', name);
    if (teleEnabled) await setAvailability(context, { doctorId }, { available: true });
  }
};

import { AVAILABLE_NOW } from '../../rules/teleconsults.js';
import { setAvailability } from '../../server/operations/teleconsults/availableNow.js';
import { named } from './stories/cast.js';

// Both have test logins, and the demo never books the two at one time.
const ON_CALL = ['Dr Anjali Devrukh', 'Dr Noor Velankar'];

/** Switches on "Available now" for the test doctors. */
export const openTeleconsults = async context => {
  for (const name of ON_CALL) {
    const { id: doctorId, teleEnabled } = await named(context, 'doctors', name);
    if (teleEnabled) await setAvailability(context, { doctorId }, { available: true });
  }
};

/** Renews the switch before it lapses, so that a call can be tried at any hour. */
export const keepTeleconsultsOpen = context =>
  setInterval(
    () => openTeleconsults(context).catch(err => context.log.warn({ err }, 'No doctor is on call')),
    AVAILABLE_NOW.lifetime / 3
  ).unref();

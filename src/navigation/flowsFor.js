import { appointmentsFlow } from '../pages/appointments/flow';
import { bookingFlow } from '../pages/booking/flow';
import { calculatorsFlow } from '../pages/calculators/flow';
import { conciergeFlow } from '../pages/concierge/flow';
import { deskFlow } from '../pages/desk/flow';
import { doctorConsoleFlow } from '../pages/doctorConsole/flow';
import { documentsFlow } from '../pages/documents/flow';
import { homeFlow } from '../pages/home/flow';
import { legalFlow } from '../pages/legal/flow';
import { medicinesFlow } from '../pages/medicines/flow';
import { noticesFlow } from '../pages/notices/flow';
import { ordersFlow } from '../pages/orders/flow';
import { pharmacyFlow } from '../pages/pharmacy/flow';
import { recordsFlow } from '../pages/records/flow';
import { roomFlow } from '../pages/room/flow';
import { scheduleFlow } from '../pages/schedule/flow';
import { patientSettingsFlow, settingsFlow } from '../pages/settings/flow';
import { signInFlow } from '../pages/signIn/flow';
import { stockFlow } from '../pages/stock/flow';
import { teleconsultFlow } from '../pages/teleconsult/flow';
import { walletFlow } from '../pages/wallet/flow';
import { weatherFlow } from '../pages/weather/flow';

const EVERYONE = [settingsFlow, legalFlow];
const STAFF = [documentsFlow, ...EVERYONE];

/**
 * Each role's flows, in the order of its tabs. A flow is `{ screens?, tabs? }`: screens by name,
 * and tabs as `{ name, component, icon, labelKey, isFor?(user) }`.
 */
const FLOWS = {
  visitor: [signInFlow, legalFlow],
  patient: [
    homeFlow,
    appointmentsFlow,
    recordsFlow,
    walletFlow,
    medicinesFlow,
    ordersFlow,
    bookingFlow,
    teleconsultFlow,
    roomFlow,
    calculatorsFlow,
    weatherFlow,
    noticesFlow,
    patientSettingsFlow,
    ...EVERYONE,
  ],
  pharmacy: [pharmacyFlow, stockFlow, ...STAFF],
  partner: [deskFlow, scheduleFlow, ...STAFF],
  doctor: [doctorConsoleFlow, scheduleFlow, roomFlow, ...STAFF],
  concierge: [conciergeFlow, ...STAFF],
};

export const flowsFor = user => {
  if (!user) return FLOWS.visitor;
  return FLOWS[
    user.role === 'partner' && user.partner.type === 'pharmacy' ? 'pharmacy' : user.role
  ];
};

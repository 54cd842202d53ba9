import { screen, within } from '@testing-library/react-native';

import { LabComparePage } from '../../../src/pages/booking/labs/LabComparePage.js';
import { BuyAgain } from '../../../src/pages/medicines/BuyAgain.js';
import { SCREENS } from '../../../src/screenNames.js';
import { TableRow } from '../../../src/widgets/Table.js';

const first = async (app, path) => (await app.get(path)).items[0];
const inCity = async (app, path) => first(app, `${path}?cityId=${(await app.get('/me')).cityId}`);
const nextVisit = app => first(app, '/appointments?when=upcoming');
const buttonsOf = Part => within(screen.UNSAFE_getAllByType(Part)[0]).getAllByRole('button');

const plainly = (app, name) => app.open(name);
const given = paramsFor => async (app, name) => app.open(name, await paramsFor(app));
const withFirstRowOpen = async (app, name) => {
  await app.open(name);
  await app.press(buttonsOf(TableRow)[0]);
};
const byBuyingAgain = async app => {
  await app.open(SCREENS.medicines);
  await app.press(buttonsOf(BuyAgain)[0]);
};
const forATest = given(async app => ({ testId: (await inCity(app, '/lab-tests')).id }));
const forARecord = given(async app => ({ recordId: (await first(app, '/records')).id }));
const forADoctor = given(async app => ({ ownerId: (await first(app, '/partner/doctors')).id }));
const attaching = (type, path) =>
  given(async app => ({ appointmentId: (await first(app, path)).id, type }));

/** For each test login, its screens by their keys in SCREENS, and the way to each. */
export const TOURS = {
  visitor: {
    signIn: plainly,
    terms: plainly,
    privacy: plainly,
    code: app => app.askForCode('+919000054321'),
  },
  patient: {
    home: plainly,
    notices: plainly,
    weather: plainly,
    calculators: plainly,
    metricHistory: given(async app => ({ member: await first(app, '/members'), kind: 'bmi' })),
    medicines: plainly,
    medicine: given(async app => ({ medicineId: (await inCity(app, '/medicines')).id })),
    checkout: byBuyingAgain,
    cart: plainly,
    order: given(async app => ({ orderId: (await first(app, '/orders')).id })),
    addresses: plainly,
    doctors: plainly,
    doctor: given(async app => ({ doctorId: (await inCity(app, '/doctors')).id })),
    labTests: plainly,
    labCompare: forATest,
    labSlots: async app => {
      await forATest(app, SCREENS.labCompare);
      await app.press(buttonsOf(LabComparePage).at(-1));
    },
    appointment: given(async app => ({ appointmentId: (await nextVisit(app)).id })),
    reschedule: given(async app => ({ appointment: await nextVisit(app) })),
    teleconsult: plainly,
    record: forARecord,
    shareRecord: forARecord,
    family: plainly,
    member: given(async app => ({ memberId: (await first(app, '/members')).id })),
    email: plainly,
    notificationChoices: plainly,
    support: plainly,
    deletion: plainly,
    bookings: plainly,
    records: plainly,
    wallet: plainly,
    settings: plainly,
    // Last, since it asks before it is left.
    upload: given(({ services }) => {
      const file = services.files.addPicked('Scan.pdf', '%PDF-');
      return { files: [{ ...file, id: '1', title: 'Scan', mime: 'application/pdf' }], refused: [] };
    }),
  },
  caller: {
    teleconsultCheckout: given(({ user }) => ({ doctorId: user.call.doctorId })),
    teleconsultPayment: given(({ user }) => ({ known: user.hold })),
    room: given(({ user }) => ({ appointmentId: user.call.id })),
  },
  callee: { room: given(({ user }) => ({ appointmentId: user.call.id })) },
  pharmacy: { pharmacyStock: plainly, settings: plainly, pharmacyOrders: withFirstRowOpen },
  hospital: {
    schedule: forADoctor,
    weeklyHours: forADoctor,
    attachDocument: attaching('prescription', '/appointments?status=completed'),
    deskPrices: plainly,
    deskSchedules: plainly,
    deskBookings: withFirstRowOpen,
  },
  lab: { deskPrices: plainly, ownSchedule: plainly, deskBookings: withFirstRowOpen },
  doctor: {
    document: given(async app => ({ recordId: (await first(app, '/shares')).recordId })),
    ownSchedule: plainly,
    sharedRecords: plainly,
    settings: plainly,
    doctorVisits: withFirstRowOpen,
  },
  concierge: {
    attachDocument: attaching('bill', '/concierge-visits?view=done'),
    conciergeQueue: plainly,
    settings: plainly,
    conciergeTasks: withFirstRowOpen,
  },
};

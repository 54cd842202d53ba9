import { ROLES } from '../../../../rules/accounts.js';
import { after, DAY } from '../../../../rules/time.js';
import { makeSlot } from '../../../support/make.js';
import { makeLabPrice, makeVisit } from '../../../support/makeAppointments.js';
import { makeLabTest } from '../../../support/makeCatalogue.js';

const PARTIES = ['patient', 'doctor', 'partner'];

const withVisit = describe => async (cast, role, world) =>
  describe(await makeVisit(world, cast.patient, cast.doctorProfile), cast, world);

export const rules = [
  { route: 'GET /doctors', roles: ROLES },
  {
    route: 'GET /doctors/:id',
    roles: ROLES,
    request: ({ doctorProfile }) => ({ params: { id: doctorProfile.id } }),
  },
  { route: 'GET /specialties', roles: ['patient'] },
  {
    route: 'GET /lab-tests/:id/prices',
    roles: ['patient'],
    request: async ({ lab }, role, world) => {
      const { testId } = await makeLabPrice(world, lab, await makeLabTest(world));
      return { params: { id: testId }, lists: lab.id };
    },
  },
  {
    route: 'POST /appointments',
    roles: ['patient'],
    request: async ({ patient, doctorProfile }, role, world) => ({
      owned: true,
      body: { slotId: (await makeSlot(world, doctorProfile)).id, memberId: patient.memberId },
    }),
  },
  { route: 'GET /appointments', roles: PARTIES, request: withVisit(({ id }) => ({ lists: id })) },
  {
    route: 'GET /appointments/:id',
    roles: ROLES,
    request: withVisit(({ id }) => ({ owned: true, params: { id } })),
  },
  {
    route: 'POST /appointments/:id/status',
    roles: PARTIES,
    request: withVisit(({ id }) => ({
      owned: true,
      params: { id },
      body: { status: 'cancelled' },
    })),
  },
  {
    route: 'POST /appointments/:id/reschedule',
    roles: ['patient'],
    request: withVisit(async ({ id, start }, { doctorProfile }, world) => {
      const slot = await makeSlot(world, doctorProfile, { start: after(start, DAY) });
      return { owned: true, params: { id }, body: { slotId: slot.id } };
    }),
  },
  { route: 'GET /reminders', roles: ['patient'], request: withVisit(({ id }) => ({ lists: id })) },
];

import { holdSlot, makeTeleconsult, makeTeleSlot } from '../../../support/makeTeleconsults.js';

const ownHold = async ({ patient, doctorProfile }, role, world) => {
  const { id } = await holdSlot(patient, await makeTeleSlot(world, doctorProfile));
  return { owned: true, params: { id } };
};

export const rules = [
  {
    route: 'POST /holds',
    roles: ['patient'],
    request: async ({ patient: { memberId }, doctorProfile }, role, world) => ({
      owned: true,
      body: { slotId: (await makeTeleSlot(world, doctorProfile)).id, memberId, consent: true },
    }),
  },
  {
    route: 'POST /doctors/:id/holds',
    roles: ['patient'],
    request: async ({ patient: { memberId }, doctor, doctorProfile: { id } }) => {
      await doctor.put('/me/availability', { available: true });
      return { owned: true, params: { id }, body: { memberId, consent: true } };
    },
  },
  {
    route: 'GET /holds',
    roles: ['patient'],
    request: async (...given) => ({ lists: (await ownHold(...given)).params.id }),
  },
  { route: 'GET /holds/:id', roles: ['patient'], request: ownHold },
  { route: 'DELETE /holds/:id', roles: ['patient'], request: ownHold },
  {
    route: 'POST /appointments/:id/call',
    roles: ['patient', 'doctor'],
    request: async ({ patient, doctorProfile: doctor }, role, world) => ({
      owned: true,
      params: await makeTeleconsult(world, { patient, doctor }),
    }),
  },
  { route: 'GET /calls/:callRoom', roles: 'anyone' },
  { route: 'GET /waiting-patients', roles: ['doctor'] },
  { route: 'GET /me/availability', roles: ['doctor'] },
  {
    route: 'PUT /me/availability',
    roles: ['doctor'],
    request: () => ({ body: { available: true } }),
  },
];

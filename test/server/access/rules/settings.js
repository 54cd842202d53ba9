import { insertRow } from '../../../support/make.js';

const email = 'meera@example.com';

const makeNotice = (world, patient) =>
  insertRow(world, 'notices', {
    userId: patient.id,
    kind: 'refill_due',
    details: {},
    createdAt: world.clock.now(),
  });

export const rules = [
  { route: 'GET /operator', roles: 'anyone' },
  { route: 'POST /me/email/code', roles: ['patient'], request: () => ({ body: { email } }) },
  {
    route: 'PUT /me/email',
    roles: ['patient'],
    request: async ({ patient }, role, { mail }) => {
      await patient.post('/me/email/code', { email });
      return { body: { email, code: mail.lastTo(email).details.code } };
    },
  },
  { route: 'DELETE /me/email', roles: ['patient'] },
  { route: 'POST /me/deletion', roles: ['patient'] },
  { route: 'DELETE /me/deletion', roles: ['patient'] },
  {
    route: 'GET /notices',
    roles: ['patient'],
    request: async ({ patient }, role, world) => ({ lists: (await makeNotice(world, patient)).id }),
  },
  {
    route: 'POST /notices/read',
    roles: ['patient'],
    request: async ({ patient }, role, world) => ({
      body: { upToId: (await makeNotice(world, patient)).id },
    }),
  },
];

import { ROLES } from '../../../../rules/accounts.js';

export const rules = [
  { route: 'GET /health', roles: 'anyone' },
  { route: 'GET /openapi.json', roles: 'anyone' },
  { route: 'POST /auth/otp', roles: 'anyone' },
  { route: 'POST /auth/verify', roles: 'anyone' },
  { route: 'DELETE /auth/session', roles: ROLES },
  { route: 'DELETE /auth/sessions', roles: ROLES },
  { route: 'GET /cities', roles: ROLES },
  { route: 'GET /me', roles: ROLES },
  { route: 'PATCH /me', roles: ROLES, request: () => ({ body: { language: 'hi' } }) },
  {
    route: 'GET /members',
    roles: ['patient'],
    request: ({ patient }) => ({ lists: patient.memberId }),
  },
  {
    route: 'POST /members',
    roles: ['patient'],
    request: () => ({ body: { name: 'Diya', relation: 'child' } }),
  },
  {
    route: 'PATCH /members/:id',
    roles: ['patient'],
    request: ({ patient }) => ({
      owned: true,
      params: { id: patient.memberId },
      body: { heightCm: 160 },
    }),
  },
];

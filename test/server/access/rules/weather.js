import { ROLES } from '../../../../rules/accounts.js';

export const rules = [
  { route: 'GET /weather', roles: ROLES, request: ({ cityId }) => ({ query: { cityId } }) },
];

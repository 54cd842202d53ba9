export const rules = [
  { route: 'POST /payments/webhook', roles: 'anyone' },
  { route: 'GET /payments/return', roles: 'anyone' },
  { route: 'GET /wallet', roles: ['patient'] },
];

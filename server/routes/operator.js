import { ANYONE } from '../http/guardRoutes.js';
import { boolean, output, string } from '../http/schemas.js';

const PUBLIC_SETTINGS = [
  'operatorName',
  'supportPhone',
  'supportEmail',
  'grievanceOfficer',
  'grievanceEmail',
];
const publicSettings = valueOf =>
  Object.fromEntries(PUBLIC_SETTINGS.map(name => [name, valueOf(name)]));

export const routes = [
  {
    method: 'GET',
    url: '/operator',
    summary: 'Who runs this Kushal, how to reach them, and whether it sends mail',
    roles: ANYONE,
    response: output({ ...publicSettings(() => string), sendsMail: boolean }),
    handle: ({ settings, mail }) => ({
      ...publicSettings(name => settings[name]),
      sendsMail: Boolean(mail),
    }),
  },
];

import { ROLES } from '../../../../rules/accounts.js';
import { insertRow, makeSlot } from '../../../support/make.js';

const STAFF = ['doctor', 'partner'];
const date = '2027-01-12';
const leave = { firstDate: date, lastDate: date };

const ownerOf = ({ doctorProfile }) => ({ ownerType: 'doctor', ownerId: doctorProfile.id });

const onOwnSlot = body => async (cast, role, world) => {
  const { id } = await makeSlot(world, cast.doctorProfile, { oneOff: true });
  return { owned: true, params: { id }, body };
};

const onOwnSchedule = parts => cast => ({ owned: true, params: ownerOf(cast), ...parts });

export const rules = [
  { route: 'GET /slots', roles: ROLES, request: cast => ({ query: { ...ownerOf(cast), date } }) },
  { route: 'GET /slots/days', roles: ROLES, request: cast => ({ query: ownerOf(cast) }) },
  {
    route: 'POST /slots',
    roles: STAFF,
    request: cast => ({
      owned: true,
      body: { ...ownerOf(cast), start: `${date}T10:00:00+05:30`, minutes: 15, mode: 'video' },
    }),
  },
  { route: 'PATCH /slots/:id', roles: STAFF, request: onOwnSlot({ blocked: true }) },
  { route: 'DELETE /slots/:id', roles: STAFF, request: onOwnSlot() },
  { route: 'GET /schedules/:ownerId', roles: STAFF, request: onOwnSchedule() },
  {
    route: 'GET /schedules/:ownerId/times',
    roles: STAFF,
    request: onOwnSchedule({ query: { date } }),
  },
  {
    route: 'PUT /schedules/:ownerId/hours',
    roles: STAFF,
    request: onOwnSchedule({ body: { hours: [] } }),
  },
  {
    route: 'POST /schedules/:ownerId/leaves',
    roles: STAFF,
    request: onOwnSchedule({ body: leave }),
  },
  {
    route: 'DELETE /schedules/:ownerId/leaves/:id',
    roles: STAFF,
    request: async ({ doctorProfile }, role, world) => ({
      owned: true,
      params: await insertRow(world, 'leaves', { ...leave, ownerId: doctorProfile.id }),
    }),
  },
];

import { ROLES } from '../../../../rules/accounts.js';
import { makeSlot } from '../../../support/make.js';

const STAFF = ['doctor', 'partner'];
const date = '2027-01-12';

const ownerOf = ({ doctorProfile }) => ({ ownerType: 'doctor', ownerId: doctorProfile.id });

const onOwnSlot = body => async (cast, role, world) => {
  const { id } = await makeSlot(world, cast.doctorProfile, { oneOff: true });
  return { owned: true, params: { id }, body };
};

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
];

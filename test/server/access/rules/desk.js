import { sql } from '../../../../server/database/sql.js';
import { makeLabPrice, makeVisit } from '../../../support/makeAppointments.js';
import { makeLabTest } from '../../../support/makeCatalogue.js';

const visitOf = ({ patient, doctorProfile }, world) => makeVisit(world, patient, doctorProfile);

const listsOwnVisit = async (cast, role, world) => ({ lists: (await visitOf(cast, world)).id });

export const rules = [
  { route: 'GET /partner', roles: ['partner'], request: cast => ({ lists: cast.hospital.id }) },
  { route: 'PATCH /partner', roles: ['partner'], request: () => ({ body: { offer: false } }) },
  {
    route: 'GET /partner/doctors',
    roles: ['partner'],
    request: cast => ({ lists: cast.doctorProfile.id }),
  },
  {
    route: 'PATCH /partner/doctors/:id',
    roles: ['partner'],
    request: cast => ({ owned: true, params: cast.doctorProfile, body: { feePaise: 50000 } }),
  },
  {
    route: 'GET /partner/lab-prices',
    roles: ['partner'],
    request: async ({ lab, labDesk }, role, world) => {
      const { testId } = await makeLabPrice(world, lab, await makeLabTest(world));
      return { as: labDesk, lists: testId };
    },
  },
  {
    route: 'PUT /partner/lab-prices/:id',
    roles: ['partner'],
    request: async ({ labDesk }, role, world) => ({
      as: labDesk,
      params: await makeLabTest(world),
      body: { mrpPaise: 50000, discountPct: 10 },
    }),
  },
  { route: 'GET /concierge-visits', roles: ['concierge'], request: listsOwnVisit },
  { route: 'GET /concierge-tasks', roles: ['concierge'], request: listsOwnVisit },
  {
    route: 'POST /concierge-visits/:id/claim',
    roles: ['concierge'],
    request: async (cast, role, world) => {
      const { id } = await visitOf(cast, world);
      await world.database.run(
        sql`update concierge_tasks set agent_id = null where appointment_id = ${id}`
      );
      return { owned: true, params: { id } };
    },
  },
  {
    route: 'POST /concierge-tasks/:id/status',
    roles: ['concierge'],
    request: async (cast, role, world) => {
      const { tasks } = await visitOf(cast, world);
      return { owned: true, params: tasks[0], body: { status: 'done' } };
    },
  },
];

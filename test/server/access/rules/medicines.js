import { makeAddress, makeMedicine } from '../../../support/makeCatalogue.js';

const roles = ['patient'];
const stocked = async (world, pharmacy) =>
  (await makeMedicine(world, { stockedBy: [pharmacy] })).id;
const ownAddress = async ({ patient }) => ({
  owned: true,
  params: await makeAddress(patient),
  body: { label: 'Home' },
});

export const rules = [
  { route: 'GET /medicines', roles },
  { route: 'GET /lab-tests', roles },
  { route: 'GET /pharmacies', roles, request: ({ pharmacy }) => ({ lists: pharmacy.id }) },
  {
    route: 'GET /medicines/:id',
    roles,
    request: async (cast, role, world) => ({ params: await makeMedicine(world) }),
  },
  {
    route: 'POST /orders/quote',
    roles,
    request: async ({ pharmacy }, role, world) => ({
      body: {
        partnerId: pharmacy.id,
        items: [{ medicineId: await stocked(world, pharmacy), qty: 1 }],
      },
    }),
  },
  {
    route: 'GET /stock',
    roles: ['partner'],
    request: async ({ chemist, pharmacy }, role, world) => ({
      as: chemist,
      lists: await stocked(world, pharmacy),
    }),
  },
  {
    route: 'PATCH /stock/:medicineId',
    roles: ['partner'],
    request: async ({ chemist, pharmacy }, role, world) => ({
      as: chemist,
      params: { medicineId: await stocked(world, pharmacy) },
      body: { available: false },
    }),
  },
  {
    route: 'GET /addresses',
    roles,
    request: async ({ patient }) => ({ lists: (await makeAddress(patient)).id }),
  },
  {
    route: 'POST /addresses',
    roles,
    request: ({ cityId }) => ({ body: { line: '2, Lake Road', cityId, pinCode: '560011' } }),
  },
  { route: 'PATCH /addresses/:id', roles, request: ownAddress },
  { route: 'DELETE /addresses/:id', roles, request: ownAddress },
];

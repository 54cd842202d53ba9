import { ROLES } from '../../../../rules/accounts.js';
import { makeVisit } from '../../../support/makeAppointments.js';
import { makeRecord, makeShare, upload, uploadForm } from '../../../support/makeRecords.js';

const STAFF = ['doctor', 'partner', 'concierge'];

const visitOf = ({ patient, doctorProfile }, world) => makeVisit(world, patient, doctorProfile);

const ownRecord = async ({ patient }, role, world) => ({
  owned: true,
  params: await makeRecord(world, patient),
});

const sentDocument = async (cast, role, world) => {
  const { id } = await visitOf(cast, world);
  const params = await upload(cast[role], `/appointments/${id}/documents`, { type: 'bill' });
  return { owned: true, params };
};

const openable = (cast, role, world) =>
  (role === 'patient' ? ownRecord : sentDocument)(cast, role, world);

const shareOf = async ({ patient, doctorProfile }, world) =>
  makeShare(patient, await makeRecord(world, patient), doctorProfile);

const listed = async ({ patient }, role, world) => ({
  lists: (await makeRecord(world, patient)).id,
});

export const rules = [
  {
    route: 'POST /records',
    roles: ['patient'],
    request: async ({ patient: { memberId } }) => ({
      owned: true,
      ...(await uploadForm({ memberId })),
    }),
  },
  { route: 'GET /records', roles: ['patient'], request: listed },
  { route: 'GET /records/changes', roles: ['patient'], request: listed },
  { route: 'GET /records/:id', roles: ROLES, request: openable },
  { route: 'GET /records/:id/link', roles: ROLES, request: openable },
  { route: 'GET /records/:id/reads', roles: ['patient'], request: ownRecord },
  { route: 'DELETE /records/:id', roles: ['patient'], request: ownRecord },
  {
    route: 'PATCH /records/:id',
    roles: ['patient'],
    request: async (...call) => ({ ...(await ownRecord(...call)), body: { title: 'ECG' } }),
  },
  { route: 'GET /files', roles: 'anyone' },
  { route: 'GET /me/doctors', roles: ['patient'] },
  {
    route: 'POST /shares',
    roles: ['patient'],
    request: async ({ patient, doctorProfile }, role, world) => ({
      owned: true,
      body: { recordId: (await makeRecord(world, patient)).id, doctorId: doctorProfile.id },
    }),
  },
  {
    route: 'GET /shares',
    roles: ['patient', 'doctor'],
    request: async (cast, role, world) => ({ lists: (await shareOf(cast, world)).id }),
  },
  {
    route: 'DELETE /shares/:id',
    roles: ['patient'],
    request: async (cast, role, world) => ({ owned: true, params: await shareOf(cast, world) }),
  },
  {
    route: 'POST /appointments/:id/documents',
    roles: STAFF,
    request: async (cast, role, world) => ({
      owned: true,
      params: await visitOf(cast, world),
      ...(await uploadForm({ type: 'bill' })),
    }),
  },
  {
    route: 'GET /appointments/:id/documents',
    roles: STAFF,
    request: async (cast, role, world) => ({ owned: true, params: await visitOf(cast, world) }),
  },
  { route: 'DELETE /documents/:id', roles: STAFF, request: sentDocument },
  {
    route: 'DELETE /members/:id',
    roles: ['patient'],
    request: async ({ patient }) => ({
      owned: true,
      params: await patient.post('/members', { name: 'Diya', relation: 'child' }),
    }),
  },
];

const bmiOf = ({ memberId }) => ({
  memberId,
  kind: 'bmi',
  inputs: { weightKg: 70, heightCm: 175 },
});

const savedId = async patient => (await patient.post('/metrics', bmiOf(patient))).id;

export const rules = [
  {
    route: 'POST /metrics',
    roles: ['patient'],
    request: ({ patient }) => ({ owned: true, body: bmiOf(patient) }),
  },
  {
    route: 'GET /metrics',
    roles: ['patient'],
    request: async ({ patient }) => ({ lists: await savedId(patient) }),
  },
  {
    route: 'GET /metrics',
    roles: ['patient'],
    request: ({ patient: { memberId } }) => ({ owned: true, query: { memberId } }),
  },
  {
    route: 'DELETE /metrics/:id',
    roles: ['patient'],
    request: async ({ patient }) => ({ owned: true, params: { id: await savedId(patient) } }),
  },
];

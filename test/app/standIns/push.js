/** `pending` holds, by id, the reminders that a phone would still show. */
export const createPush = (pending = new Map()) => ({
  pending,
  register: jest.fn(async () => true),
  schedule: jest.fn(async (appointmentId, sendAt, text) => {
    const id = `${appointmentId}@${sendAt}`;
    pending.set(id, { appointmentId, sendAt, ...text });
    return id;
  }),
  cancel: jest.fn(async id => void pending.delete(id)),
});

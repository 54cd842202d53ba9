import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { httpClient } from '../../support/deployment/httpClient.js';
import { eventually } from '../../support/eventually.js';
import { pdfSaying, upload } from '../../support/makeRecords.js';

const MOST_TRIES = 600;

/** Families at work on several servers, and a note of all that they were told had been saved. */
export const createTraffic = (origins, processor) => {
  const acknowledged = { records: [], appointments: [], orders: [] };
  const seen = { unavailable: 0, dropped: 0 };
  const answers = new EventEmitter();
  let turn = 0;

  /** As the app does: the same request under the same key, until some server answers it. */
  const persistent = ({ token }) => {
    const send = method => async (path, body, headers) => {
      const keyed = { ...headers, 'idempotency-key': randomUUID() };
      for (let tries = 1; ; tries += 1) {
        const client = httpClient(origins[(turn += 1) % origins.length], token);
        try {
          const answer = await client[method](path, body, keyed);
          answers.emit('answer');
          return answer;
        } catch (error) {
          if ((error.status ?? 503) !== 503 || tries === MOST_TRIES) throw error;
          seen[error.status ? 'unavailable' : 'dropped'] += 1;
          await sleep(100);
        }
      }
    };
    return { get: send('get'), post: send('post') };
  };

  const keepRecord = async ({ patient }) => {
    const bytes = pdfSaying(randomUUID());
    const fields = { memberId: patient.memberId, date: '2025-01-05', bytes };
    const { id } = await upload(persistent(patient), '/records', fields);
    acknowledged.records.push({ id, patient, bytes });
  };

  const book = ({ patient, slotId }) =>
    persistent(patient)
      .post('/appointments', { slotId, memberId: patient.memberId })
      .then(({ id }) => acknowledged.appointments.push({ id, patient, slotId }))
      .catch(error => error.code === 'slot_taken' || Promise.reject(error));

  const buy = async ({ patient, pharmacist, cart, answer }) => {
    const client = persistent(patient);
    const { id, payUrl } = await client.post('/orders', { ...cart, memberId: patient.memberId });
    processor.capture(payUrl);
    await eventually(async () => (await client.get(`/orders/${id}`)).status === 'placed');
    await persistent(pharmacist).post(`/orders/${id}/status`, { status: answer });
    acknowledged.orders.push({ id, status: answer });
  };

  /** Each family takes its errands in another order, so that a fault meets every kind of write. */
  const runErrands = async (family, position) => {
    const errands = [keepRecord, book, buy];
    for (const step of errands.keys()) await errands[(position + step) % errands.length](family);
  };

  return { acknowledged, answers, seen, persistent, runErrands };
};

import axios from 'axios';

import { serverAnswered, serverFailed, sessionEnded } from './events';

const TIMEOUT_MS = 15_000;

const failure = (code, status = 503) => ({ error: { code, status } });

/** `useSubmit` puts the key among a mutation's fields; it travels as a header. */
const withKeyAsHeader = (body, headers) => {
  if (!body?.idempotencyKey) return { data: body, headers };
  const { idempotencyKey, ...data } = body;
  return { data, headers: { ...headers, 'Idempotency-Key': idempotencyKey } };
};

/**
 * RTK Query's base query. A request is a path, or axios's options with `body` for `data`. A failure
 * is always `{ status, code, details? }`, and one of status 500 or more may pass on a retry.
 */
export const sendRequest = async (request, { dispatch, getState, extra, signal }, options) => {
  const { body, headers, ...rest } = typeof request === 'string' ? { url: request } : request;
  const { device, session } = getState();
  if (!device.isOnline) return failure('offline');

  const response = await axios({
    baseURL: extra.services.apiUrl,
    // Expo replaces the global fetch with one that cannot send a file by its uri.
    adapter: 'xhr',
    timeout: TIMEOUT_MS,
    validateStatus: null,
    signal,
    ...rest,
    ...withKeyAsHeader(body, {
      'Accept-Language': extra.i18n.language,
      ...(session.token && { Authorization: `Bearer ${session.token}` }),
      ...headers,
    }),
  }).catch(() => null);

  // An answer meant for whoever was signed in before must not reach the next person.
  if (getState().session.token !== session.token) return failure('signed_out', 401);
  if (signal.aborted) return failure('unavailable');

  // With no such header it came from a proxy or a Wi-Fi sign-in page, not from Kushal.
  const serverTime = Number(response?.headers['x-server-time']);
  const isHealthy = serverTime && response.status < 500;
  dispatch(isHealthy ? serverAnswered({ serverTime, phoneTime: Date.now() }) : serverFailed());
  if (!serverTime) return failure('unavailable');

  const { status, data } = response;
  if (status === 401 && session.token) dispatch(sessionEnded({ expired: true }));
  if (status >= 400) return { error: { ...data, status } };

  // A doctor's or a desk's device keeps nothing.
  return {
    data,
    meta: { isKeptOffline: options?.isKeptOffline && session.user?.role === 'patient' },
  };
};

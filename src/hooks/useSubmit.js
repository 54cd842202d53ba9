import { useRef } from 'react';

import { randomKey } from '../utilities/randomKey';

/**
 * Wraps a mutation hook's result. `submit(fields)` gives `{ data }` or `{ error }`, and a success also
 * goes to `onDone(data)`. Sending the same fields again keeps their idempotency key until the server
 * has answered, so a retry has one effect.
 */
export const useSubmit = ([trigger, { error, isLoading, reset }], onDone) => {
  const attempt = useRef(null);

  const submit = async (fields = {}) => {
    const sent = JSON.stringify(fields);
    if (attempt.current?.sent !== sent) attempt.current = { sent, key: randomKey() };

    const result = await trigger({ ...fields, idempotencyKey: attempt.current.key });
    if (!result.error || result.error.status < 500) attempt.current = null;
    if (!result.error) await onDone?.(result.data);
    return result;
  };

  return { submit, problem: error, isBusy: isLoading, clear: reset };
};

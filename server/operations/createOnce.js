import { Problem } from '../../rules/Problem.js';
import { claimKey, storeKeyResult } from '../queries/idempotencyKeys.js';

/**
 * Runs `create`, which gives the new row's id, unless the caller's Idempotency-Key already did:
 * then it gives the first id. A failed create rolls back with its key, so it can be tried again.
 * `create` is offered the id that the key already holds, and saves a statement by using it.
 */
export const createOnce = async (tx, { id: userId, attempt }, create) => {
  if (!attempt) return create();

  const first = await claimKey(tx, userId, attempt);
  if (first.fingerprint !== attempt.fingerprint) throw new Problem('key_reused');
  if (!first.isNew) return first.resultId;

  const id = await create(first.resultId);
  if (id !== first.resultId) await storeKeyResult(tx, userId, attempt, id);
  return id;
};

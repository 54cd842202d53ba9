import pg from 'pg';

import { languageFor } from '../../rules/accounts.js';
import { describeProblem, Problem } from '../../rules/Problem.js';

const CODE_FOR_STATUS = {
  404: 'not_found',
  413: 'too_large',
  414: 'not_found',
  415: 'wrong_content_type',
  429: 'too_many_requests',
};

/** PostgreSQL's class 22: a value that its type cannot hold, such as the year 0. */
const isBadValue = error => error instanceof pg.DatabaseError && error.code.startsWith('22');

const problemFor = error => {
  if (error instanceof Problem) return error;
  if (error.validationContext === 'params') return new Problem('not_found');
  if (error.statusCode in CODE_FOR_STATUS) return new Problem(CODE_FOR_STATUS[error.statusCode]);
  if (error.statusCode < 500) return new Problem('bad_input', { cause: error.message });
  if (isBadValue(error)) return new Problem('bad_input', { cause: 'a value is out of range' });
  return new Problem('server_fault');
};

/** Every failure leaves as `{ code, message, details? }`, in the caller's language. */
export const sendProblem = (error, request, reply) => {
  const { status, code, details } = problemFor(error);
  const message = describeProblem(
    { code, details },
    languageFor(request.headers['accept-language'])
  );

  if (status >= 500) request.log.error({ err: error }, 'Request failed');
  if (details?.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  reply.code(status).type('application/json').send({ code, message, details });
};

import { PROBLEMS } from './problems/index.js';

/** The sentence for a problem code, or undefined for a code that this release does not know. */
export const describeProblem = ({ code, details = {} }, language = 'en') => {
  const wording = PROBLEMS[code]?.[language];
  return typeof wording === 'function' ? wording(details) : wording;
};

/** A refusal that the user can act on. `details` fill its sentence and travel with it. */
export class Problem extends Error {
  constructor(code, details, options) {
    super(describeProblem({ code, details }), options);
    this.name = 'Problem';
    this.code = code;
    this.details = details;
    this.status = PROBLEMS[code].status;
  }
}

/** Someone else's row is as missing as one that does not exist. */
export const found = row => {
  if (!row) throw new Problem('not_found');
  return row;
};

import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

export const newId = prefix => `${prefix}_${randomBytes(7).toString('hex')}`;

/** Refuses the request, as Razorpay would, unless `condition` holds. */
export const demand = (condition, description, statusCode = 400) => {
  if (!condition) throw Object.assign(new Error(description), { statusCode });
  return condition;
};

export const known = entity => demand(entity, 'The id provided does not exist');

export const demandOnly = (body, fields) => {
  const extra = Object.keys(body).find(field => !fields.includes(field));
  demand(!extra, `${extra} is not required and should not be sent`);
};

/** All that the stand-in remembers. Given a file, it outlasts the process. */
export const openLedger = file => {
  const kept = file && existsSync(file) && JSON.parse(readFileSync(file, 'utf8'));
  const entries = kept || { links: [], refunds: [], refundRequests: {} };
  const save = () => {
    if (!file) return;
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(`${file}.new`, JSON.stringify(entries));
    renameSync(`${file}.new`, file);
  };
  return { ...entries, save };
};

import { ACTIVITY_FACTORS, INPUT_LIMITS, METRIC_KINDS } from '../../rules/calculators.js';
import { SEXES } from '../../rules/members.js';
import { found } from '../../rules/Problem.js';
import {
  between,
  done,
  id,
  input,
  instant,
  integer,
  listOf,
  number,
  oneOf,
  output,
  paging,
} from '../http/schemas.js';
import { saveMetric } from '../operations/metrics/saveMetric.js';
import { findMember } from '../queries/members.js';
import { deleteMetric, listMetrics } from '../queries/metrics.js';

const kind = oneOf(METRIC_KINDS);
const measurements = {
  ...Object.fromEntries(
    Object.entries(INPUT_LIMITS).map(([name, { min, max }]) => [name, between(min, max)])
  ),
  sex: oneOf(SEXES),
  activityFactor: { ...number, enum: Object.values(ACTIVITY_FACTORS) },
};
const metric = output({
  id,
  memberId: id,
  kind,
  inputs: output(measurements),
  value: number,
  createdAt: instant,
});

export const routes = [
  {
    method: 'POST',
    url: '/metrics',
    summary: 'Work out a calculator’s result and save it for a member',
    roles: ['patient'],
    body: input({ memberId: id, kind, inputs: input({}, measurements) }, { createdAt: instant }),
    status: 201,
    response: metric,
    handle: (context, { caller, body }) => saveMetric(context, caller, body),
  },
  {
    method: 'GET',
    url: '/metrics',
    summary: 'Saved results of the family or of one member, the last received first',
    roles: ['patient'],
    query: input({}, { memberId: id, kind, ...paging }),
    response: listOf(metric, { total: integer }),
    handle: async ({ database }, { caller, query }) => {
      if (query.memberId) found(await findMember(database, caller.id, query.memberId));
      return listMetrics(database, caller.id, query);
    },
  },
  {
    method: 'DELETE',
    url: '/metrics/:id',
    summary: 'Delete a saved result',
    roles: ['patient'],
    response: done,
    handle: async ({ database }, { caller, params }) => {
      found(await deleteMetric(database, caller.id, params.id));
      return { ok: true };
    },
  },
];

import { CONCIERGE_TASK_TYPES } from '../../rules/appointments.js';
import { TASK_STATUSES, taskDueAt } from '../../rules/concierge.js';
import {
  arrayOf,
  id,
  input,
  instant,
  integer,
  listOf,
  nullable,
  oneOf,
  output,
  paging,
  string,
} from '../http/schemas.js';
import { claimVisit, markTask } from '../operations/concierge/workOnVisit.js';
import { listVisits } from '../queries/conciergeWork.js';
import { place } from './shapes/place.js';

const status = oneOf(TASK_STATUSES);
const task = {
  id,
  appointmentId: id,
  type: oneOf(CONCIERGE_TASK_TYPES),
  status,
  agentId: nullable(id),
  doneAt: nullable(instant),
};
const particulars = {
  id,
  kind: string,
  status: string,
  start: instant,
  endsAt: instant,
  pricePaise: integer,
  memberId: nullable(id),
  patientName: nullable(string),
  patientPhone: nullable(string),
  contactName: nullable(string),
  contactPhone: nullable(string),
  doctorName: nullable(string),
  partner: output(place),
};
const visitWithTasks = output({ ...particulars, tasks: arrayOf(output(task)) });
const view = { ...oneOf(['open', 'mine', 'queue', 'done']), default: 'open' };

const tasksOf = visit =>
  visit.tasks.map(each => ({ ...each, dueAt: taskDueAt(each, visit), visit }));

export const routes = [
  {
    method: 'GET',
    url: '/concierge-visits',
    summary: "Visits with work left, the agent's own and the city's queue, or those that are done",
    roles: ['concierge'],
    query: input({}, { view, ...paging }),
    response: listOf(visitWithTasks),
    handle: ({ database }, { caller, query }) => listVisits(database, caller, query),
  },
  {
    method: 'GET',
    url: '/concierge-tasks',
    summary: 'The same work, task by task; a page holds every task of `limit` visits',
    roles: ['concierge'],
    query: input({}, { view, ...paging }),
    response: listOf(output({ ...task, dueAt: instant, visit: output(particulars) })),
    handle: async ({ database }, { caller, query }) => {
      const { items, next } = await listVisits(database, caller, query);
      return { items: items.flatMap(tasksOf), next };
    },
  },
  {
    method: 'POST',
    url: '/concierge-visits/:id/claim',
    summary: "Take a visit from the city's queue",
    roles: ['concierge'],
    response: visitWithTasks,
    handle: (context, { caller, params }) => claimVisit(context, caller, params.id),
  },
  {
    method: 'POST',
    url: '/concierge-tasks/:id/status',
    summary: 'Mark a task done, or open it again',
    roles: ['concierge'],
    body: input({ status }),
    response: visitWithTasks,
    handle: (context, { caller, params, body }) =>
      markTask(context, caller, params.id, body.status),
  },
];

import { CONCIERGE_TASK_TYPES } from '../../rules/appointments.js';
import { selectPage } from '../database/paging.js';
import { sql } from '../database/sql.js';

const SOONEST_FIRST = { by: { start: sql`a.start`, id: sql`a.id` } };
const LATEST_FIRST = { by: { id: sql`work.id` }, descending: true };

/** The open tasks in an agent's city that nobody has, or whose agent has left. */
const queuedFor = ({ cityId }) => sql`
  t.status = 'open'
  and (t.agent_id is null
    or t.agent_id = any(array(select id from users where role = 'concierge' and not active)))
  and ${cityId} = (
    select city_id from partners
    where id = (select partner_id from appointments where id = t.appointment_id))`;

const openFor = ({ id }) => sql`t.status = 'open' and t.agent_id = ${id}`;

const TASKS_IN = {
  mine: openFor,
  queue: queuedFor,
  open: agent => sql`(${openFor(agent)}) or (${queuedFor(agent)})`,
  // Without `offset 0`, PostgreSQL would read every open task in the country.
  done: ({ id }) => sql`
    t.status = 'done' and t.agent_id = ${id} and not exists (
      select from concierge_tasks where appointment_id = t.appointment_id and status = 'open'
      offset 0)`,
};

/** Who, where, when, the phone and the amount, for the visits of some tasks. Nothing medical. */
const visitsWith = tasks => sql`
  select a.id, a.kind, a.status, a.start, a.ends_at, a.price_paise, a.member_id,
    m.name as patient_name, m.phone as patient_phone,
    u.name as contact_name, u.phone as contact_phone,
    (select name from doctors where id = a.doctor_id) as doctor_name,
    (select to_json(p) from partners p where id = a.partner_id) as partner,
    (select json_agg(
        json_build_object('id', id, 'appointmentId', a.id, 'type', type, 'status', status,
          'agentId', agent_id, 'doneAt', done_at)
        order by array_position(${CONCIERGE_TASK_TYPES}::text[], type))
      from concierge_tasks where appointment_id = a.id) as tasks
  from (select distinct appointment_id as id from concierge_tasks t where ${tasks} order by 1 desc) work
  join appointments a on a.id = work.id
  left join members m on m.id = a.member_id
  left join users u on u.id = a.user_id
  where true`;

export const listVisits = (db, agent, { view, after, limit }) =>
  selectPage(db, visitsWith(TASKS_IN[view](agent)), {
    ...(view === 'done' ? LATEST_FIRST : SOONEST_FIRST),
    after,
    limit,
  });

export const findOwnVisit = (db, agent, id) =>
  db.one(visitsWith(sql`t.appointment_id = ${id} and t.agent_id = ${agent.id}`));

export const isVisitInCity = (db, id, cityId) =>
  db.value(sql`
    select true from appointments a join partners p on p.id = a.partner_id
    where a.id = ${id} and a.kind <> 'tele' and p.city_id = ${cityId}`);

export const takeQueuedTasks = (db, agent, appointmentId) =>
  db.run(sql`
    update concierge_tasks t set agent_id = ${agent.id}
    where t.appointment_id = ${appointmentId} and ${queuedFor(agent)}`);

/** A task that is marked done again keeps its first time. */
export const updateTask = (db, id, { status, at }) =>
  db.run(sql`
    update concierge_tasks
    set status = ${status}, done_at = case when ${status} = 'done' then coalesce(done_at, ${at}) end
    where id = ${id}`);

export const findOwnTask = (db, agent, id) =>
  db.one(sql`select * from concierge_tasks where id = ${id} and agent_id = ${agent.id}`);

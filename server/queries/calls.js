import { identifier, rowValues, sql } from '../database/sql.js';
import { ownedBy } from './appointmentViews.js';

/** A notification here carries only the id of an appointment whose room has news. */
export const ROOM_CHANNEL = 'call_rooms';

export const findAppointmentToJoin = (db, caller, id) =>
  db.one(sql`select * from appointments a where a.id = ${id} and ${ownedBy(caller)}`);

/** Open teleconsults that started before an instant, and that no doctor has joined. */
export const listUnattended = (db, { startedBefore, limit }) =>
  db.all(sql`
    select id from appointments
    where kind = 'tele' and doctor_joined_at is null and status in ('booked', 'confirmed')
      and start < ${startedBefore}
    order by start limit ${limit}`);

export const recordJoin = (db, { appointmentId, role }, at) => {
  const column = identifier(`${role}JoinedAt`);
  return db.run(sql`
    update appointments set ${column} = ${at} where id = ${appointmentId} and ${column} is null`);
};

export const ringRoom = (db, appointmentId) =>
  db.run(sql`select pg_notify(${ROOM_CHANNEL}, ${appointmentId})`);

export const insertSeat = (db, seat) =>
  db.value(sql`insert into call_seats ${rowValues(seat)} returning id`);

export const deleteSeatOf = (db, { appointmentId, role }) =>
  db.run(sql`delete from call_seats where appointment_id = ${appointmentId} and role = ${role}`);

export const deleteSeat = (db, id) => db.run(sql`delete from call_seats where id = ${id}`);

export const deleteSeatsUnseenSince = (db, instant) =>
  db.run(sql`delete from call_seats where seen_at < ${instant}`);

export const touchSeat = (db, id, at) =>
  db.run(sql`update call_seats set seen_at = ${at} where id = ${id}`);

/** The appointment, with the seat that this role now holds and the other side's, if lately seen. */
export const findRoom = (db, { appointmentId, role }, seenSince) =>
  db.one(sql`
    select a.kind, a.status, a.start,
      (select id from call_seats where appointment_id = a.id and role = ${role}) as seat_id,
      (select id from call_seats
        where appointment_id = a.id and role <> ${role} and seen_at >= ${seenSince}) as peer_id
    from appointments a where a.id = ${appointmentId}`);

/** Stores nothing unless these are the two seats of one room. */
export const insertSignal = (db, { from, to, body }) =>
  db.run(sql`
    insert into call_signals (to_seat, from_seat, body)
    select peer.id, own.id, ${body}
    from call_seats own
    join call_seats peer on peer.appointment_id = own.appointment_id and peer.role <> own.role
    where own.id = ${from} and peer.id::text = ${to}
    for key share of peer`);

export const takeSignals = (db, seatId) =>
  db.all(sql`
    with taken as (delete from call_signals where to_seat = ${seatId} returning *)
    select from_seat, body from taken order by id`);

/** The doctor's patients who are in their rooms, longest there first. */
export const listWaiting = (db, doctorId, seenSince) =>
  db.all(sql`
    select s.appointment_id, s.taken_at as since
    from call_seats s join appointments a on a.id = s.appointment_id
    where a.doctor_id = ${doctorId} and s.role = 'patient' and s.seen_at >= ${seenSince}
    order by s.taken_at`);

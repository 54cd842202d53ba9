import { sql } from '../database/sql.js';

const hasFreeSlot = (ownerId, { now, until }) => sql`exists (
  select from slots
  where owner_id = ${ownerId} and start > ${now} and start < ${until} and not booked and not blocked)`;

/** A city's active partners, each with what it has for the days from `now` to `until`. */
export const surveyPartners = (db, cityId, days) =>
  db.all(sql`
    select p.*, ${hasFreeSlot(sql`p.id`, days)} as has_slots,
      exists (select from stock where partner_id = p.id and available) as has_stock,
      exists (select from lab_prices where partner_id = p.id and available) as has_prices,
      exists (select from doctors where partner_id = p.id and active) as has_doctors,
      p.id in (select partner_id from users where role = 'partner' and active) as has_staff
    from partners p where p.city_id = ${cityId} and p.active order by p.code`);

export const surveyDoctors = (db, cityId, days) =>
  db.all(sql`
    select d.name, u.phone, ${hasFreeSlot(sql`d.id`, days)} as has_slots
    from doctors d join partners p on p.id = d.partner_id join users u on u.id = d.user_id
    where p.city_id = ${cityId} and p.active and d.active order by d.name`);

export const surveyCity = (db, cityId) =>
  db.one(sql`
    select lat, lon,
      exists (select from users where role = 'concierge' and city_id = ${cityId} and active)
        as has_concierge,
      (select max(time) from weather where city_id = ${cityId} and not is_forecast) as weather_at
    from cities where id = ${cityId}`);

/** Upcoming bookings with a doctor or at a partner since made inactive, or whose doctor has moved. */
export const countOrphanedBookings = (db, cityId, now) =>
  db.all(sql`
    select concat_ws(' at ', d.name, p.name) as name, count(*)
    from partners p
    join appointments a on a.partner_id = p.id
    left join doctors d on d.id = a.doctor_id
    where p.city_id = ${cityId} and a.start > ${now} and a.status in ('booked', 'confirmed')
      and (not p.active or not d.active or (a.kind = 'doctor' and d.partner_id <> p.id))
    group by 1 order by 1`);

/** The patient cannot cancel these, and no job does, since the medicines may have arrived. */
export const listStalledOrders = (db, cityId, placedBefore) =>
  db.all(sql`
    select o.number, p.name from partners p join orders o on o.partner_id = p.id
    where p.city_id = ${cityId} and o.status in ('accepted', 'out_for_delivery')
      and o.placed_at <= ${placedBefore}
    order by o.number`);

/** A teleconsult belongs to no city, so its refund is listed for each. */
export const listFailedRefunds = (db, cityId) =>
  db.all(sql`
    select r.id, r.amount_paise, o.number as order_number
    from refunds r
    left join orders o on o.charge_id = r.charge_id
    left join partners p on p.id = o.partner_id
    where r.status = 'failed' and (o.id is null or p.city_id = ${cityId}) order by r.id`);

import { sql } from '../database/sql.js';

/** Newest first. */
export const listReadings = (db, cityId, { after, until }) =>
  db.all(sql`
    select * from weather
    where city_id = ${cityId} and not is_forecast and time > ${after} and time <= ${until}
    order by time desc`);

/** A day with several forecasts takes their highest figures, and the condition nearest to noon. */
export const listForecastDays = (db, cityId, { from, before }) =>
  db.all(sql`
    select india::date as date, max(temp_c) as temp_c, max(aqi) as aqi,
      (array_agg(condition order by abs(extract(hour from india) - 12), time)
        filter (where condition is not null))[1] as condition
    from weather, timezone(interval '5:30', time) india
    where city_id = ${cityId} and is_forecast and time >= ${from} and time < ${before}
    group by 1 order by 1`);

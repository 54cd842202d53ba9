/** Who may open what, as conditions on `records r` and `shares s`. */
import { before, DAY } from '../../rules/time.js';
import { sql } from '../database/sql.js';

const PRESCRIPTION_KEPT_OPEN = 30 * DAY;

export const isLiveShare = now => sql`not s.revoked and s.expires_at > ${now}`;

export const wasSentBy = ({ id, role, partnerId }) =>
  role === 'partner' ? sql`r.sender_partner_id = ${partnerId}` : sql`r.sender_id = ${id}`;

const isSharedWith = ({ doctorId }, now) => sql`exists (
  select from shares s where s.record_id = r.id and s.doctor_id = ${doctorId} and ${isLiveShare(now)})`;

const isBeingDispensedBy = ({ partnerId }, now) => sql`exists (
  select from orders o
  where o.prescription_record_id = r.id and o.partner_id = ${partnerId}
    and (o.status in ('placed', 'accepted', 'out_for_delivery') or exists (
      select from order_events e
      where e.order_id = o.id and e.status = 'delivered'
        and e.at > ${before(now, PRESCRIPTION_KEPT_OPEN)})))`;

const MAY_OPEN = {
  patient: ({ id }) => sql`r.owner_id = ${id}`,
  doctor: (reader, now) => sql`(${wasSentBy(reader)} or ${isSharedWith(reader, now)})`,
  partner: (reader, now) => sql`(${wasSentBy(reader)} or ${isBeingDispensedBy(reader, now)})`,
  concierge: wasSentBy,
};

export const isOpenTo = (reader, now) => MAY_OPEN[reader.role](reader, now);

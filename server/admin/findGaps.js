import { orderCode } from '../../rules/orders.js';
import { addDays, after, before, DAY, indiaDate } from '../../rules/time.js';
import { cityAround, READING_LIFETIME } from '../../rules/weather.js';
import {
  countOrphanedBookings,
  listFailedRefunds,
  listStalledOrders,
  surveyCity,
  surveyDoctors,
  surveyPartners,
} from '../queries/launchChecks.js';
import { plainRupees } from './plainRupees.js';

const LICENCE_WARNING_DAYS = 30;
const STALLED_ORDER_DAYS = 3;
const NO_SLOTS = 'has no free slots in the next week: import hours';

const licenceGap = ({ licenceExpiry }, today) => {
  if (!licenceExpiry || licenceExpiry > addDays(today, LICENCE_WARNING_DAYS)) return false;
  return `has a licence that ${licenceExpiry < today ? 'lapsed' : 'lapses'} after ${licenceExpiry}`;
};

const facilityGaps = ({ hasDoctors }) => [!hasDoctors && 'has no doctors: import doctors'];

const GAPS_BY_TYPE = {
  pharmacy: ({ hasStock }) => [!hasStock && 'has no stock: import stock'],
  lab: ({ accredited, hasPrices, hasSlots }) => [
    !accredited && 'is not accredited, so patients do not see it',
    !hasPrices && 'has no prices: import lab-prices',
    !hasSlots && NO_SLOTS,
  ],
  hospital: facilityGaps,
  clinic: facilityGaps,
};

const partnerGaps = (partner, city, today) =>
  [
    ...GAPS_BY_TYPE[partner.type](partner),
    !partner.hasStaff && 'has nobody to answer for it: import staff',
    licenceGap(partner, today),
    !cityAround(partner, [city]) && 'lies far outside the city: correct its lat and lon',
  ].map(gap => gap && `${partner.name} (${partner.code}) ${gap}.`);

const orphanGap = ({ name, count }) =>
  `${name} takes no more bookings but still has ${count}: have the desk keep or cancel each.`;

const stalledGap = ({ name, number }) =>
  `${name} has not delivered an order in ${STALLED_ORDER_DAYS} days: call them, or cancel-order ${orderCode(number)}`;

const refundGap = ({ id, amountPaise, orderNumber }) => {
  const purchase = orderNumber ? `order ${orderCode(orderNumber)}` : 'a teleconsult';
  return `A refund of ₹${plainRupees(amountPaise)} for ${purchase} failed: retry-refund ${id}`;
};

/** A sentence for each thing that would let down a city's patients. */
export const findGaps = async (db, cityId, now) => {
  const week = { now, until: after(now, 7 * DAY) };
  const partners = await surveyPartners(db, cityId, week);
  const doctors = await surveyDoctors(db, cityId, week);
  const { hasConcierge, weatherAt, ...city } = await surveyCity(db, cityId);
  const lacks = wanted => !partners.some(({ type }) => type === wanted);

  return [
    lacks('pharmacy') && 'There is no pharmacy, and so no stock: import partners.',
    lacks('lab') && 'There is no lab: import partners.',
    doctors.length === 0 && 'There are no doctors, and so no slots: import doctors.',
    ...partners.flatMap(partner => partnerGaps(partner, city, indiaDate(now))),
    ...doctors.map(({ name, phone, hasSlots }) => !hasSlots && `${name} (${phone}) ${NO_SLOTS}.`),
    !hasConcierge && 'There is no concierge: import staff.',
    !(weatherAt > before(now, READING_LIFETIME)) &&
      'There is no weather reading from the last 24 hours: import weather or cpcb.',
    ...(await countOrphanedBookings(db, cityId, now)).map(orphanGap),
    ...(await listStalledOrders(db, cityId, before(now, STALLED_ORDER_DAYS * DAY))).map(stalledGap),
    ...(await listFailedRefunds(db, cityId)).map(refundGap),
  ].filter(Boolean);
};

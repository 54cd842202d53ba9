import { isCounterOnly, needsPrescription } from '../../../rules/medicines.js';
import { billFor, medicineDiscountPct } from '../../../rules/pricing.js';
import { found, Problem } from '../../../rules/Problem.js';
import { indiaDate } from '../../../rules/time.js';
import { findOpenPharmacy } from '../../queries/sellers.js';
import { listStock } from '../../queries/stock.js';

const priceLine = ({ medicineId, qty, monthly = false }, stock, { offer }) => {
  const medicine = found(stock.find(row => row.medicineId === medicineId));
  if (isCounterOnly(medicine)) throw new Problem('counter_only', { medicineId });
  if (!medicine.available) throw new Problem('out_of_stock', { medicineId });
  return { ...medicine, qty, monthly, discountPct: medicineDiscountPct({ offer, monthly }) };
};

/** An order's lines and four sums at today's prices, or the reason why it cannot be placed. */
export const priceOrder = async (db, { cityId }, { partnerId, items }, now) => {
  if (!cityId) throw new Problem('city_needed');
  const pharmacy = await findOpenPharmacy(db, partnerId, { cityId, today: indiaDate(now) });
  if (!pharmacy) throw new Problem('pharmacy_unavailable');

  const medicineIds = items.map(({ medicineId }) => medicineId);
  const stock = await listStock(db, partnerId, medicineIds);
  const lines = items.map(item => priceLine(item, stock, pharmacy));
  return { items: lines, ...billFor(lines), needsPrescription: needsPrescription(lines) };
};

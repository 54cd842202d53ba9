import { DELIVERY_STEPS } from '../../rules/orders.js';
import { moveOrder } from '../../server/operations/orders/moveOrder.js';
import { priceOrder } from '../../server/operations/orders/quoteOrder.js';
import { makeCity, makePartner, makePatient, makeStaff } from './make.js';
import { makeMedicine } from './makeCatalogue.js';
import { pay } from './pay.js';

/** A city with a pharmacy, its clerk and a patient. */
export const makeShop = async (world, patientFields) => {
  const { id: cityId } = await makeCity(world);
  const pharmacy = await makePartner(world, {
    type: 'pharmacy',
    name: 'Neelkurinji Pharmacy',
    cityId,
  });
  return {
    pharmacy,
    chemist: await makeStaff(world, pharmacy),
    patient: await makePatient(world, { cityId, ...patientFields }),
  };
};

const usualItems = async (world, pharmacy) => {
  const line = async (name, monthly) => {
    const medicine = await makeMedicine(world, { name, stockedBy: [pharmacy] });
    return { medicineId: medicine.id, qty: 1, monthly };
  };
  return [await line('Telmora 40', true), await line('Calvera D3', false)];
};

/** The body of a checkout. Unless told otherwise, ₹155 for a monthly and a regular ₹100 line. */
export const checkoutOf = async (world, patient, pharmacy, fields) => {
  const cart = {
    partnerId: pharmacy.id,
    items: fields?.items ?? (await usualItems(world, pharmacy)),
  };
  const { totalPaise } = await priceOrder(world.database, patient, cart, world.clock.now());
  const address = '14, 9th Cross, Jayanagar, Bengaluru 560011';
  return { ...cart, memberId: patient.memberId, address, totalPaise, ...fields };
};

/** An order as the API gives it, paid for and taken as far as `status`. */
export const makeOrder = async (
  world,
  patient,
  pharmacy,
  { status = 'placed', reason, ...fields } = {}
) => {
  const order = await patient.post('/orders', await checkoutOf(world, patient, pharmacy, fields));
  if (status === 'pending_payment') return order;
  if (order.payUrl) await pay(world, order.payUrl);

  const by = { role: status === 'cancelled' ? 'patient' : 'partner' };
  const earlier = DELIVERY_STEPS.slice(0, Math.max(0, DELIVERY_STEPS.indexOf(status)));
  await world.database.transaction(async tx => {
    for (const step of [...earlier, status]) {
      await moveOrder(tx, order, { status: step, reason, by, at: world.clock.now() });
    }
  });
  return patient.get(`/orders/${order.id}`);
};

import { after, MINUTE } from '../../../rules/time.js';
import { sql } from '../../../server/database/sql.js';
import { changeOrderStatus } from '../../../server/operations/orders/changeOrderStatus.js';
import { placeOrder } from '../../../server/operations/orders/placeOrder.js';
import { priceOrder } from '../../../server/operations/orders/quoteOrder.js';
import { settleCharge } from '../../../server/operations/payments/settleCharge.js';
import { named, patientNamed, staffMember } from './cast.js';

const MOVES_TO = {
  placed: [],
  accepted: ['accepted'],
  out_for_delivery: ['accepted', 'out_for_delivery'],
  delivered: ['accepted', 'out_for_delivery', 'delivered'],
  rejected: ['rejected'],
};
const MINUTES_UNTIL = { accepted: 8, rejected: 12, out_for_delivery: 40, delivered: 75 };

export const payFor = (context, { payUrl, chargeId }) => {
  context.processor.capture(payUrl);
  return settleCharge(context, chargeId);
};

const orderFor = async (context, { memberId, caller }, partnerId, basket) => {
  const { database, clock } = context;
  const items = [];
  for (const [name, qty = 1, monthly] of basket) {
    const { id } = await named(context, 'medicines', name);
    items.push({ medicineId: id, qty, monthly: Boolean(monthly) });
  }
  const bill = await priceOrder(database, caller, { partnerId, items }, clock.now());
  const papers = await database.one(sql`
    select
      coalesce((select line || ', Bengaluru ' || pin_code from addresses
        where owner_id = ${caller.id} order by id limit 1), 'Bengaluru') as address,
      (select id from records
        where ${bill.needsPrescription} and member_id = ${memberId} and type = 'prescription'
        order by id desc limit 1) as prescription_record_id`);
  return { partnerId, memberId, items, totalPaise: bill.totalPaise, ...papers };
};

/** A paid order at the test pharmacy. `basket` holds `[name, qty?, 'monthly'?]`. */
export const order = (at, who, ending, basket) =>
  async function* (context) {
    yield at;
    const patient = await patientNamed(context, who);
    const pharmacist = await staffMember(context, 'pharmacy');
    const wanted = await orderFor(context, patient, pharmacist.partnerId, basket);
    const placed = await placeOrder(context, patient.caller, wanted);
    await payFor(context, placed);

    for (const status of MOVES_TO[ending]) {
      yield after(at, MINUTES_UNTIL[status] * MINUTE);
      const reason = status === 'rejected' ? 'Out of stock' : undefined;
      await changeOrderStatus(context, pharmacist, placed.id, { status, reason });
    }
  };

import { UNPAID_ORDER_LIFETIME } from '../../../rules/orders.js';
import { found, Problem } from '../../../rules/Problem.js';
import { after } from '../../../rules/time.js';
import { findMember } from '../../queries/members.js';
import {
  holdRecord,
  insertOrder,
  insertOrderEvent,
  insertOrderItems,
} from '../../queries/orders.js';
import { findOrderFor } from '../../queries/orderViews.js';
import { lockUser } from '../../queries/users.js';
import { createOnce } from '../createOnce.js';
import { openCharge } from '../payments/openCharge.js';
import { startPayment } from '../payments/startPayment.js';
import { priceOrder } from './quoteOrder.js';

const checkPatient = async (tx, caller, { memberId, prescriptionRecordId }) => {
  found(await findMember(tx, caller.id, memberId));
  if (!prescriptionRecordId) return;

  const record = found(await holdRecord(tx, caller.id, prescriptionRecordId));
  if (record.type !== 'prescription' || record.memberId !== memberId) {
    throw new Problem('wrong_prescription');
  }
};

/** Writes an unpaid order and its charge at the server's prices, and gives its id. */
const openOrder = async (tx, caller, wanted, at) => {
  const { partnerId, memberId, address, prescriptionRecordId, useWallet } = wanted;
  await checkPatient(tx, caller, wanted);

  const bill = await priceOrder(tx, caller, wanted, at);
  const { subtotalPaise, discountPaise, totalPaise } = bill;
  if (totalPaise !== wanted.totalPaise) throw new Problem('total_changed', { totalPaise });
  if (bill.needsPrescription && !prescriptionRecordId) throw new Problem('prescription_needed');

  const userId = caller.id;
  const expiresAt = after(at, UNPAID_ORDER_LIFETIME);
  const charge = await openCharge(tx, {
    userId,
    purpose: 'order',
    totalPaise,
    useWallet,
    expiresAt,
    at,
  });
  const orderId = await insertOrder(tx, {
    userId,
    memberId,
    partnerId,
    subtotalPaise,
    discountPaise,
    totalPaise,
    address: address.trim(),
    prescriptionRecordId,
    chargeId: charge.id,
    createdAt: at,
  });
  await insertOrderItems(tx, orderId, bill.items);
  const by = { byRole: 'patient', byUserId: userId };
  await insertOrderEvent(tx, { orderId, status: 'pending_payment', ...by, at });
  return orderId;
};

/** Checkout: the order with its `payUrl` or, if the wallet covered it all, already placed. */
export const placeOrder = async (context, caller, wanted) => {
  const { database, clock } = context;
  const { id, chargeId } = await database.transaction(async tx => {
    await lockUser(tx, caller.id);
    const open = () => openOrder(tx, caller, wanted, clock.now());
    return findOrderFor(tx, caller, await createOnce(tx, caller, open));
  });
  await startPayment(context, chargeId, { orderId: id });
  return findOrderFor(database, caller, id);
};

import { MINUTE, SECOND } from '../../rules/time.js';
import { demand, demandOnly, known, newId } from './ledger.js';

const FIELDS = [
  'amount',
  'currency',
  'reference_id',
  'description',
  'expire_by',
  'notify',
  'callback_url',
  'callback_method',
];

/** Payment Links, by Razorpay's documented rules. */
export const createLinks = (ledger, clock) => {
  const msLeft = link => link.expire_by * SECOND - clock.now();

  const get = id => {
    const link = known(ledger.links.find(each => each.id === id));
    if (link.status === 'created' && msLeft(link) <= 0) link.status = 'expired';
    return link;
  };

  const withReference = reference =>
    ledger.links.filter(link => link.reference_id === reference).map(({ id }) => get(id));

  const change = (link, changes) => {
    Object.assign(link, changes);
    ledger.save();
    return link;
  };

  const create = (fields, origin) => {
    demandOnly(fields, FIELDS);
    demand(Number.isInteger(fields.amount) && fields.amount >= 100, 'amount must be at least 100');
    demand(fields.reference_id?.length <= 40, 'reference_id must be 40 characters at most');
    demand(withReference(fields.reference_id).length === 0, 'reference_id already exists');
    demand(msLeft(fields) > 15 * MINUTE, 'expire_by must be at least 15 minutes away');

    const link = {
      ...fields,
      id: newId('plink'),
      status: 'created',
      amount_paid: 0,
      payments: null,
    };
    ledger.links.push(link);
    return change(link, { short_url: `${origin}/pay/${link.id}` });
  };

  const cancel = id => {
    const link = get(id);
    demand(link.status === 'created', `A link that is ${link.status} cannot be cancelled`);
    return change(link, { status: 'cancelled' });
  };

  /** Also on a link that has ended, as when a bank authorises a payment late. */
  const capture = (id, amount = get(id).amount) => {
    const link = get(id);
    if (link.payments) return link;
    const payments = [{ payment_id: newId('pay'), amount, status: 'captured' }];
    return change(link, { status: 'paid', amount_paid: amount, payments });
  };

  return { get, withReference, create, cancel, capture };
};

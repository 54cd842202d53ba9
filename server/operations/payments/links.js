import { LINK_LIFETIME, processorShare } from '../../../rules/payments.js';
import { after } from '../../../rules/time.js';
import { updateCharge } from '../../queries/charges.js';
import { PURPOSES } from './purposes.js';

/** The processor takes a reference once, so after a lost reply or a twin request the link exists. */
const createLink = async ({ payments, clock, settings }, charge) => {
  try {
    return await payments.createLink({
      reference: charge.id,
      amountPaise: processorShare(charge),
      description: PURPOSES[charge.purpose].description,
      expiresAt: after(clock.now(), LINK_LIFETIME),
      returnUrl: `${settings.publicUrl}/payments/return`,
    });
  } catch (error) {
    const link = await payments.findLink(charge.id);
    if (!link) throw error;
    return link;
  }
};

/** The charge's link as the processor has it now. One is made while the charge can still be paid. */
export const linkOf = async (context, charge) => {
  const { payments, database, clock } = context;
  if (charge.linkId) return payments.fetchLink(charge.linkId);

  const isPayable = charge.status === 'pending' && clock.now() < charge.expiresAt;
  const link = await (isPayable ? createLink(context, charge) : payments.findLink(charge.id));
  if (link) await updateCharge(database, charge.id, { linkId: link.id, payUrl: link.url });
  return link;
};

/** A refusal may mean that the link has just been paid, so it is read again. */
export const withdrawLink = ({ payments }, { id }) =>
  payments.cancelLink(id).catch(error => {
    if (!error.isRefusal) throw error;
    return payments.fetchLink(id);
  });

export const sendWebhook = ({ anyone }, { body, headers }) =>
  anyone.post('/payments/webhook', body, headers);

/** Pays a link at the stand-in processor, and hands the server its signed webhook. */
export const pay = async (world, payUrl) => {
  const link = world.processor.capture(payUrl);
  await sendWebhook(world, world.processor.paidWebhook(link));
  return link;
};

/** Comes back from a paid link, as the customer's browser does. */
export const openReturnPage = async ({ anyone, processor }, link, alter = address => address) => {
  const { pathname, search } = new URL(processor.returnUrl(link));
  const { status, body } = await anyone.send('GET', alter(pathname + search));
  return { status, html: String(body) };
};

import { readFileSync } from 'node:fs';

import { newId } from './ledger.js';

const STYLE = readFileSync(new URL('payPage.css', import.meta.url), 'utf8');

const rupees = new Intl.NumberFormat('en-IN', {
  style: 'currency',
  currency: 'INR',
  trailingZeroDisplay: 'stripIfInteger',
});
const asText = text => text.replace(/[&<>"]/g, sign => `&#${sign.charCodeAt(0)};`);

const METHODS = { UPI: 'Any UPI app', Card: 'Debit or credit', Netbanking: 'All Indian banks' };

const method = ([name, note], index) => `
  <label>
    <span><b>${name}</b><small>${note}</small></span>
    <input type="radio" name="method" ${index === 0 ? 'checked' : ''}>
  </label>`;

const form = ({ id, amount }, hasFailed) => `
  ${hasFailed ? '<p role="alert">The payment failed, and no money was taken. Try again.</p>' : ''}
  <fieldset><legend>Pay with</legend>${Object.entries(METHODS).map(method).join('')}</fieldset>
  <form method="post">
    <button formaction="/pay/${id}/failure" class="quiet">Fail</button>
    <button formaction="/pay/${id}">Pay ${rupees.format(amount / 100)}</button>
  </form>`;

const ended = ({ status }) => `<p role="alert">This link is ${status}. Go back to the app.</p>`;

const page = (link, hasFailed) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Test payment</title>
<style>${STYLE}</style>
<main>
  <header>
    <mark>Test payment · no real money moves</mark>
    <span>${asText(link.description)}</span>
    <h1>${rupees.format(link.amount / 100)}</h1>
  </header>
  ${link.status === 'created' ? form(link, hasFailed) : ended(link)}
</main>
</html>`;

/** What a link's `short_url` opens. */
export const payPage = async (scope, { links, messages }) => {
  scope.addContentTypeParser('application/x-www-form-urlencoded', async () => null);

  scope.get('/:id', ({ params, query }, reply) => {
    const link = links.get(params.id);
    if (link.payments) return reply.redirect(messages.returnUrl(link));
    return reply.type('text/html').send(page(link, 'failed' in query));
  });

  // Neither waits for its webhook, which races the customer as a real one does.
  scope.post('/:id', ({ params: { id } }, reply) => {
    if (links.get(id).status === 'created')
      messages.deliver(messages.paidWebhook(links.capture(id)));
    return reply.redirect(`/pay/${id}`, 303);
  });

  scope.post('/:id/failure', ({ params: { id } }, reply) => {
    const payment = { id: newId('pay'), amount: links.get(id).amount, status: 'failed' };
    messages.deliver(messages.webhook('payment.failed', { payment }));
    return reply.redirect(`/pay/${id}?failed`, 303);
  });
};

import { orderCode } from '../../rules/orders.js';

const rupees = new Intl.NumberFormat('en-IN', {
  minimumFractionDigits: 2,
  trailingZeroDisplay: 'stripIfInteger',
});

const whenIn = language =>
  new Intl.DateTimeFormat(`${language}-IN`, {
    timeZone: 'Asia/Kolkata',
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  });

const VALUES = {
  code: ({ code }) => code,
  order: ({ orderNumber }) => orderCode(orderNumber),
  amount: ({ amountPaise }) => rupees.format(amountPaise / 100),
  // Intl's narrow space before "am" would turn a plain SMS into a dearer Unicode one.
  when: ({ start }, language) => whenIn(language).format(new Date(start)).replace(/\s/g, ' '),
};

/** Fills `{code}`, `{order}`, `{amount}` and `{when}`. Nothing else can reach an SMS or a mail. */
export const fillTemplate = (template, { details, language }) =>
  template.replace(/{(\w+)}/g, (_, name) => VALUES[name](details, language));

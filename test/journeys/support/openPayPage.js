import { personAt } from './person.js';

/** Taps a control that leaves for the payment page, and gives that person's browser. */
export const openPayPage = async (person, name) => {
  const [page] = await Promise.all([person.page.context().waitForEvent('page'), person.tap(name)]);
  await page.waitForLoadState();
  return personAt(page);
};

import { expect } from '@playwright/test';

import { pdfSaying } from '../../support/makeRecords.js';

/** A file for `pickFiles`. */
export const picked = (name, buffer = pdfSaying('Made up')) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer,
});

/** Uploads one PDF from a Records tab that already lists something. */
export const uploadPaper = async (person, name) => {
  await person.tap('Upload');
  await person.pickFiles('File', [picked(name)]);
  await person.tap('Save record');
};

/** Everything in one of the preview's stores, 'storage' or 'files', with each file as its size. */
export const storedOnPhone = ({ page }, store) =>
  page.evaluate(async name => {
    const resultOf = request =>
      new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open(`kushal.${name}`));
    const values = await resultOf(database.transaction('values').objectStore('values').getAll());
    return values.map(value => value.size ?? value);
  }, store);

/** Sends the app to the background, and brings it back. */
export const leaveAndReturn = async ({ page }) => {
  for (const state of ['hidden', 'visible']) {
    await page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }
};

/** Waits for the picture in `holder` to be decoded at a size such as '48×64'. */
export const expectPicture = (holder, size) =>
  expect
    .poll(() => holder.locator('img').evaluate(img => `${img.naturalWidth}×${img.naturalHeight}`))
    .toBe(size);

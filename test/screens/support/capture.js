import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import AxeBuilder from '@axe-core/playwright';
import sharp from 'sharp';

import { expect, PHONE, SMALL_PHONE } from '../../journeys/support/journey.js';
import { layoutFaults } from './layoutFaults.js';

const FOLDER = fileURLToPath(new URL('../../../out/screens/', import.meta.url));
const SHEET = '[role=dialog]';
const GAP = 16;
const SETTLE_MS = 400;

const writeSheet = async (name, shots) => {
  const lefts = shots.map((_, i) =>
    shots.slice(0, i).reduce((left, { width }) => left + width + GAP, GAP)
  );
  const width = lefts.at(-1) + shots.at(-1).width + GAP;
  const height = Math.max(...shots.map(shot => shot.height)) + 2 * GAP;
  await mkdir(FOLDER, { recursive: true });
  await sharp({ create: { width, height, channels: 3, background: '#DDE4F0' } })
    .composite(shots.map(({ input }, i) => ({ input, left: lefts[i], top: GAP })))
    .toFile(`${FOLDER}${name}.png`);
};

const setPhoneLanguage = async (person, tag) => {
  await person.page.evaluate(
    value => Object.defineProperty(navigator, 'language', { value, configurable: true }),
    tag
  );
  await person.returnToApp();
};

/**
 * Writes out/screens/NAME.png: the screen at 390 px, at 360 px and at 360 px in Hindi, or on a tablet
 * as it is. `withStates` adds NAME-states.png: offline, and with the server failing. Each view is
 * checked for small targets and clipped text, and the first by axe.
 */
export const capture = async (person, name, { withStates = false } = {}) => {
  const { page } = person;
  const viewport = page.viewportSize();
  const shoot = async view => {
    await page.waitForTimeout(SETTLE_MS);
    await page.evaluate(() => document.fonts.ready);
    expect.soft(await page.evaluate(layoutFaults), `${name}, ${view}`).toEqual([]);
    return { ...page.viewportSize(), input: await page.screenshot() };
  };

  const shots = [await shoot('as opened')];
  const hasSheet = (await page.locator(SHEET).count()) > 0;
  const { violations } = await new AxeBuilder({ page })
    .include(hasSheet ? SHEET : 'html')
    .setLegacyMode()
    .options({ iframes: false })
    .analyze();
  expect
    .soft(
      violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`),
      name
    )
    .toEqual([]);

  if (viewport.width <= PHONE.width) {
    await page.setViewportSize(SMALL_PHONE);
    shots.push(await shoot('360 px'));
    await setPhoneLanguage(person, 'hi-IN');
    shots.push(await shoot('Hindi'));
    await setPhoneLanguage(person, 'en-IN');
  }
  await writeSheet(name, shots);

  if (withStates) {
    await person.setOffline(true);
    const offline = await shoot('offline');
    await page.route('**/api/**', route => route.fulfill({ status: 503 }));
    await person.setOffline(false);
    await writeSheet(`${name}-states`, [offline, await shoot('server failing')]);
    await page.unroute('**/api/**');
    await person.returnToApp();
  }
  await page.setViewportSize(viewport);
};

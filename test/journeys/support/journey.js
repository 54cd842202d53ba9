import { test as base, expect } from '@playwright/test';

import { runJobs } from '../../../server/runJobs.js';
import { createTestClock } from '../../standIns/clock.js';
import { createWorld } from '../../support/createWorld.js';
import { personAt } from './person.js';
import { servePreview } from './servePreview.js';

export { expect };

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 360, height: 740 };
export const TABLET = { width: 1280, height: 800 };

// A refused request is an answer that the app shows, not a fault in it.
const isFault = message =>
  message.type() === 'error' && !/Failed to load resource|WebSocket/.test(message.text());

/**
 * Each journey has a `world` of its own, with its jobs running, and `open(user?, options?)`, which
 * gives a new phone, signed in as that user. Any error in a page fails the journey.
 */
export const test = base.extend({
  worldOptions: [{}, { option: true }],

  world: async ({ worldOptions }, provide) => {
    const world = await createWorld({ clock: createTestClock({ ticking: true }), ...worldOptions });
    const site = await servePreview(world);
    const stopJobs = await runJobs(world.server.context);
    await provide({ ...world, appUrl: site.url });
    await Promise.all([stopJobs(), site.close()]);
    world.server.server.closeAllConnections();
    await world.close();
  },

  open: async ({ browser, world }, provide) => {
    const faults = [];
    const contexts = [];

    await provide(async (user, options) => {
      // Far from India, so that a time shown in the phone's own zone is caught.
      const context = await browser.newContext({
        viewport: PHONE,
        locale: 'en-IN',
        timezoneId: 'America/Los_Angeles',
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => faults.push(error.stack));
      page.on('console', message => isFault(message) && faults.push(message.text()));
      await page.goto(world.appUrl);

      const person = personAt(page, world);
      if (user) await person.signIn(user.phone);
      return person;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(faults).toEqual([]);
  },
});

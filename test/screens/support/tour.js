import { loadDemo } from '../../../dev/demo/loadDemo.js';
import { test } from '../../journeys/support/journey.js';

/** A journey through the demo data, for looking at screens. */
export const tour = test.extend({
  world: async ({ world }, provide) => {
    await loadDemo(world);
    await provide(world);
  },
});

import { after } from 'node:test';

import { createWorld } from './createWorld.js';

/** One world for all the tests of a file, closed after the last. */
export const worldForFile = async options => {
  const world = await createWorld(options);
  after(world.close);
  return world;
};

import { loadCatalogue } from './loadCatalogue.js';

/** Made-up people and businesses, put in through the real imports and operations. */
export const loadDemo = async context => {
  await loadCatalogue(context);
};

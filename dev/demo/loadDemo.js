import { loadCatalogue } from './loadCatalogue.js';
import { loadHistory } from './loadHistory.js';
import { loadPeople } from './loadPeople.js';
import { openTeleconsults } from './openTeleconsults.js';

/** Made-up people and businesses, put in through the real imports and operations. Safe to repeat. */
export const loadDemo = async context => {
  await loadCatalogue(context);
  await loadPeople(context);
  await loadHistory(context);
  await openTeleconsults(context);
};

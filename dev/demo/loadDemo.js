import { loadCatalogue } from './loadCatalogue.js';
import { loadHistory } from './loadHistory.js';
import { loadMetrics } from './loadMetrics.js';
import { loadPeople } from './loadPeople.js';
import { loadWeather } from './loadWeather.js';
import { openTeleconsults } from './openTeleconsults.js';

/** Made-up people and businesses, put in through the real imports and operations. Safe to repeat. */
export const loadDemo = async context => {
  await loadCatalogue(context);
  await loadPeople(context);
  await loadHistory(context);
  await loadMetrics(context);
  await loadWeather(context);
  await openTeleconsults(context);
};

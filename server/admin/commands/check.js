import { findGaps } from '../findGaps.js';
import { knownCity } from '../imports/cells/references.js';
import { readOperand } from '../operands.js';

export const command = {
  name: 'check',
  operands: ['CITY'],
  summary: 'List what a city still lacks, and its failed refunds. Exits 2 if there is anything.',
  run: async ({ database, clock, console }, [city]) => {
    const cityId = readOperand(city, await knownCity(database));
    const gaps = await findGaps(database, cityId, clock.now());

    console.log(gaps.join('\n') || `${city} is ready.`);
    return gaps.length > 0 ? 2 : 0;
  },
};

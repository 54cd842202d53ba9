/** Cells that name something already stored. Each is a column's `prepare`. */
import { listCities } from '../../../queries/cities.js';
import { findByCodes } from '../../../queries/imports.js';
import { refuse } from '../../Refusal.js';
import { code, plain } from './text.js';

/** The city with this id or else this name, if there is one. */
const matchCity = (cities, cell) => {
  const byId = cities.find(({ id }) => id.toLowerCase() === cell.toLowerCase());
  const byName = cities.filter(({ name }) => plain(name) === plain(cell));
  if (byId || byName.length < 2) return byId ?? byName[0];
  return refuse(`names more than one city: use ${byName.map(({ id }) => id).join(' or ')}`);
};

export const knownCity = async tx => {
  const cities = await listCities(tx);
  return cell => matchCity(cities, cell)?.id ?? refuse('is not a city that has been imported');
};

/** Reads a code as its row's id. `types` are the types of partner that will do. */
const knownCode = (table, noun, types) => async (tx, cells) => {
  const codes = [...new Set(cells.map(cell => cell.toUpperCase()))];
  const byCode = new Map((await findByCodes(tx, table, codes)).map(row => [row.code, row]));

  return cell => {
    const { id, type } = byCode.get(code(cell)) ?? refuse(`is not the code of any ${noun}`);
    return !types || types.includes(type) ? id : refuse(`is a ${type}, not a ${noun}`);
  };
};

export const knownMedicine = knownCode('medicines', 'medicine');
export const knownTest = knownCode('labTests', 'test');
export const knownPartner = knownCode('partners', 'partner');
export const knownPartnerOf = (...types) => knownCode('partners', types.join(' or '), types);

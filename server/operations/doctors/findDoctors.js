import { distanceKm } from '../../../rules/distance.js';
import { cashbackFor } from '../../../rules/pricing.js';
import { found } from '../../../rules/Problem.js';
import {
  findDoctorProfile,
  listDoctorsByName,
  listDoctorsNear,
  listSpecialties,
} from '../../queries/doctorSearch.js';
import { findOrigin } from '../findOrigin.js';
import { searchPatterns } from './searchPatterns.js';

/** Teleconsults cover every city, and visits default to the caller's. */
const cityToSearch = (caller, { mode, cityId }) => {
  if (mode === 'tele') return undefined;
  return mode ? (cityId ?? caller.cityId) : cityId;
};

const described = ({ partner, ...doctor }, origin) => ({
  ...doctor,
  partner,
  cashbackPaise: cashbackFor({ feePaise: doctor.feePaise, offer: partner?.offer }),
  distanceKm: partner && origin ? distanceKm(origin, partner) : null,
});

export const searchDoctors = async ({ database, clock }, caller, query) => {
  const origin = await findOrigin(database, { cityId: caller.cityId, ...query });
  const cityId = cityToSearch(caller, query);
  if (cityId && !origin) return { items: [], next: null };

  const filters = {
    ...query,
    cityId,
    origin,
    specialty: query.specialty?.trim(),
    patterns: searchPatterns(query.q),
  };
  const list = cityId ? listDoctorsNear : listDoctorsByName;
  const { items, next } = await list(database, filters, clock.now());
  return {
    items: items.map(doctor => described(doctor, origin)),
    next,
    distanceFrom: origin?.kind,
  };
};

export const readDoctor = async ({ database, clock }, id) =>
  described(found(await findDoctorProfile(database, id, clock.now())));

export const searchSpecialties = async ({ database }, caller, query) => ({
  items: await listSpecialties(database, { ...query, cityId: cityToSearch(caller, query) }),
  next: null,
});

import {
  makeCity,
  makeConcierge,
  makeDoctor,
  makePartner,
  makePatient,
  makeStaff,
} from '../../support/make.js';

/** A city with one of everyone. `partner` is the hospital's desk. */
export const makeCast = async world => {
  const { id: cityId } = await makeCity(world);
  const [hospital, pharmacy, lab] = await Promise.all(
    ['hospital', 'pharmacy', 'lab'].map(type => makePartner(world, { type, cityId }))
  );
  const doctorProfile = await makeDoctor(world, { partnerId: hospital.id, teleFeePaise: 40000 });
  return {
    cityId,
    hospital,
    pharmacy,
    lab,
    doctorProfile,
    doctor: doctorProfile.user,
    patient: await makePatient(world, { cityId }),
    concierge: await makeConcierge(world, { cityId }),
    partner: await makeStaff(world, hospital),
    chemist: await makeStaff(world, pharmacy),
    labDesk: await makeStaff(world, lab),
  };
};

export const call = (caller, route, { params = {}, query, body, headers } = {}) => {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) => params[name] ?? crypto.randomUUID());
  return caller.send(method, `${path}?${new URLSearchParams(query)}`, body, headers);
};

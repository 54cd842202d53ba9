import { causeOfRefusal, refuse } from './Refusal.js';

/** Reads an argument of a command as a sheet's cell would be read. */
export const readOperand = (typed, read) => {
  const cause = causeOfRefusal(() => read(typed));
  return cause ? refuse(`"${typed}" ${cause}.`) : read(typed);
};

/** Runs `work` on an id that the operator typed, and names what it is not if nothing has it. */
export const withId = (id, noun, work) => {
  const refuseId = () => refuse(`"${id}" is not the id of ${noun}.`);
  if (!/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i.test(id)) refuseId();
  return work(id).catch(error => (error.code === 'not_found' ? refuseId() : Promise.reject(error)));
};

export const selectUser = ({ session }) => (session.token ? session.user : null);

export const selectCityId = state => selectUser(state)?.cityId ?? null;

export const selectIsPatient = state => selectUser(state)?.role === 'patient';

/** Whether the server, and not the user, ended the last session. */
export const selectHasExpired = ({ session }) => session.expired;

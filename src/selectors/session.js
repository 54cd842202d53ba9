export const selectUser = ({ session }) => (session.token ? session.user : null);

export const selectCityId = state => selectUser(state)?.cityId ?? null;

export const selectIsPatient = state => selectUser(state)?.role === 'patient';

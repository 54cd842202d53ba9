export const appointmentsFlow = {};

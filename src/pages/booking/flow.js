export const bookingFlow = {};

export const roomFlow = {};

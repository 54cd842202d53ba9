export const weatherFlow = {};

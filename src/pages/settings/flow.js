export const settingsFlow = {};

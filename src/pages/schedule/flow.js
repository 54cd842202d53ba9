export const scheduleFlow = {};

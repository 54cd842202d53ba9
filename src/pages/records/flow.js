export const recordsFlow = {};

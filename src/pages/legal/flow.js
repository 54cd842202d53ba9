export const legalFlow = {};

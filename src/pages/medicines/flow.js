export const medicinesFlow = {};

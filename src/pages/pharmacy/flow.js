export const pharmacyFlow = {};

export const teleconsultFlow = {};

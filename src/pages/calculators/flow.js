export const calculatorsFlow = {};

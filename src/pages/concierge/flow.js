export const conciergeFlow = {};

export const deskFlow = {};

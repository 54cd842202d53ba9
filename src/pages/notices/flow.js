export const noticesFlow = {};

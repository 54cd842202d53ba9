export const stockFlow = {};

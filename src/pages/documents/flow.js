export const documentsFlow = {};

export const ordersFlow = {};

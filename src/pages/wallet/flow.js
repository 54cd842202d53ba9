export const walletFlow = {};

export const paymentProblems = {};

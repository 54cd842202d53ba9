export const recordProblems = {};

export const medicineProblems = {};

export const calculatorProblems = {};

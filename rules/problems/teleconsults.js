export const teleconsultProblems = {};

export const appointmentProblems = {};

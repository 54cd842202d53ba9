export const doctorConsoleFlow = {};

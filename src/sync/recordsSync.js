export const syncRecords = () => {};

export const syncMetrics = () => {};

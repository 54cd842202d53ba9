export const syncReminders = () => {};

export const loadDemo = async () => {};

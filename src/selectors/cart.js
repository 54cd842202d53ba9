export const selectCart = ({ cart }) => cart;

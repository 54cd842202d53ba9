/** "1250.50": no sign and no grouping, so that a spreadsheet takes it for a number. */
export const plainRupees = paise => (paise / 100).toFixed(2);

/** A partner's address, with its locality unless the address already names it. */
export const addressOf = ({ address, locality }) =>
  locality && !address.includes(locality) ? `${address}, ${locality}` : address;

/** "Jayanagar · 1.2 km", leaving out whatever is missing. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** "New (3)", or the bare label while there is no count to show. */
export const withCount = (label, count) => (count === undefined ? label : `${label} (${count})`);

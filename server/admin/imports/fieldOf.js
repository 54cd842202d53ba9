/** The field that a column fills, which most often is named as its heading is. */
export const fieldOf = ({ heading, field = heading }) => field;

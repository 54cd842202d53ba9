export const MAX_REASON_LENGTH = 300;
export const MAX_SEARCH_LENGTH = 100;

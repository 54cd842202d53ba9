/**
 * What a query has to show. While it loads for a new argument, such as the next letter of a search,
 * that is the last answer. Once the server has refused it, as for a revoked share, it is nothing.
 */
export const shownData = ({ data, currentData, error }) => {
  if (!error) return data;
  return [403, 404].includes(error.status) ? undefined : currentData;
};

/** A query that shows what the page before already knew, until its own answer comes. */
export const withKnown = (query, known) => ({
  ...query,
  data: query.currentData ?? known,
  currentData: query.currentData ?? known,
});

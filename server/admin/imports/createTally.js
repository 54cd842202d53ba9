/** What became of a file's rows. A row that was neither refused nor passed over has loaded. */
export const createTally = () => {
  const refused = [];
  const counts = { passedOver: 0 };

  return {
    /** Each with the fields that could be read, and its `cause`. */
    refused,
    refuse: (row, cause) => refused.push({ ...row, cause }),
    passOver: (count = 1) => (counts.passedOver += count),
    countWritten: ({ added, changed }) => {
      counts.added = (counts.added ?? 0) + added;
      counts.changed = (counts.changed ?? 0) + changed;
    },
    outcomeOf: total => ({
      ...counts,
      loaded: total - refused.length - counts.passedOver,
      refused: refused.map(({ line, cause }) => ({ line, cause })).sort((a, b) => a.line - b.line),
    }),
  };
};

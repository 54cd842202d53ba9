/** Thursday 7 January 2027, 9:00 am in India. */
export const TEST_START = new Date('2027-01-07T09:00:00+05:30');

/** A clock that tests move. It stands still in between, unless `ticking`. */
export const createTestClock = ({ ticking = false } = {}) => {
  const elapsed = () => (ticking ? performance.now() : 0);
  let origin = TEST_START - elapsed();
  return {
    now: () => new Date(origin + elapsed()),
    set: instant => (origin = new Date(instant) - elapsed()),
    advance: ms => (origin += ms),
  };
};

/** Binary search: the first number in `[from, to)` from which `holds` is true, or else `to`. */
export const firstWhere = (from, to, holds) => {
  let [low, high] = [from, to];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (holds(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
};

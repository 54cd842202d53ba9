import { useEffect, useState } from 'react';

/** A value once it has stopped changing, so that a search is not sent for every letter. */
export const useSettled = (value, delayMs = 150) => {
  const [settled, setSettled] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);

  return settled;
};

import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { SECOND } from '../../rules/time';
import { selectClockOffset } from '../selectors/device';

/** The server's time, whatever the phone's clock says, renewed every so many milliseconds. */
export const useNow = (every = 15 * SECOND) => {
  const offset = useSelector(selectClockOffset);
  const [phoneTime, setPhoneTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setPhoneTime(Date.now()), every);
    return () => clearInterval(timer);
  }, [every]);

  return useMemo(() => new Date(phoneTime + offset), [phoneTime, offset]);
};

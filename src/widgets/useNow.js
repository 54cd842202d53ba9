import { use, useEffect, useMemo, useState } from 'react';

import { SECOND } from '../../rules/time';
import { ConnectionContext } from './frameContexts';

/** The server's time, whatever the phone's clock says, renewed every so many milliseconds. */
export const useNow = (every = 15 * SECOND) => {
  const { clockOffset } = use(ConnectionContext);
  const [phoneTime, setPhoneTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setPhoneTime(Date.now()), every);
    return () => clearInterval(timer);
  }, [every]);

  return useMemo(() => new Date(phoneTime + clockOffset), [phoneTime, clockOffset]);
};

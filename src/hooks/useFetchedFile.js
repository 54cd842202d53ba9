import { useEffect, useEffectEvent, useState } from 'react';

import { useIsOnline } from '../widgets/useIsOnline';

/**
 * A file in the shape of a query. `fetchFile()` runs once for each `key`, and after a failure again
 * when the connection returns. `release(file)` runs when the file is no longer shown.
 */
export const useFetchedFile = (key, fetchFile, release) => {
  const isOnline = useIsOnline();
  const [tries, setTries] = useState(0);
  const [last, setLast] = useState({});
  const attempt = key && `${key} ${tries}`;
  const { data, error } = last.attempt === attempt ? last : {};
  const refetch = () => setTries(count => count + 1);

  const onStart = useEffectEvent(fetchFile);
  const onOnline = useEffectEvent(() => error && refetch());

  useEffect(() => {
    if (!attempt) return undefined;
    let isShown = true;
    const fetching = onStart();
    fetching.then(result => isShown && setLast({ ...result, attempt }));
    return () => {
      isShown = false;
      fetching.then(result => result.data && release?.(result.data));
    };
  }, [attempt, release]);

  useEffect(() => {
    if (isOnline) onOnline();
  }, [isOnline]);

  return { data, error, refetch };
};

import { useEffect, useState } from 'react';

const POLL_MS = 700;

/** The test logins and the inboxes, kept fresh. */
export const usePanelData = () => {
  const [data, setData] = useState({ logins: {}, sms: [], mail: [] });

  useEffect(() => {
    const poll = () =>
      fetch('/panel.json')
        .then(response => response.json())
        .then(setData, () => {});
    const timer = setInterval(() => navigator.onLine && poll(), POLL_MS);
    poll();
    return () => clearInterval(timer);
  }, []);

  return data;
};

import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const MINUTE_MS = 60_000;

/** The time, renewed each minute and whenever the app comes back to the front. */
export const useNow = (): Date => {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const renew = () => setNow(new Date());
    const timer = setInterval(renew, MINUTE_MS);
    const unsubscribe = focusManager.subscribe(renew);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);

  return now;
};

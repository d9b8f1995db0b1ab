import { useEffect, useState } from 'react';
import { serverNow, useServerClock } from '../store/serverClock';
import { stopAll } from '../utils/stopAll';

/** The server's time, renewed at this interval and whenever a reply corrects it. */
export function useNow(intervalMs: number): Date {
  const [now, setNow] = useState(serverNow);

  useEffect(() => {
    const tick = () => setNow(serverNow());
    const timer = setInterval(tick, intervalMs);
    return stopAll(useServerClock.subscribe(tick), () => clearInterval(timer));
  }, [intervalMs]);

  return now;
}

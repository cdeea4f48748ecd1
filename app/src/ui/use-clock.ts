import { dayOf, type Day } from '@pots/contract';
import { useEffect, useState } from 'react';

const TICK_MS = 30_000;

/** The time, to half a minute. */
function useNow(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), TICK_MS);
    return () => clearInterval(timer);
  }, []);

  return now;
}

export function useToday(): Day {
  return dayOf(useNow());
}

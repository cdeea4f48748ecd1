import { useSyncExternalStore } from 'react';

const TICK_MS = 5000;

function everyTick(check: () => void): () => void {
  const timer = setInterval(check, TICK_MS);
  return () => clearInterval(timer);
}

/** Something that follows from the time. Its component is drawn again only when that changes. */
export function useClock<Reading extends string | boolean>(read: (now: Date) => Reading): Reading {
  return useSyncExternalStore(everyTick, () => read(new Date()));
}

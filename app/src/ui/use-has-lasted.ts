import { useEffect, useState } from 'react';

/** Whether a condition has held for this long without a break. */
export function useHasLasted(isSo: boolean, durationMs: number): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  if (!isSo && hasLasted) setHasLasted(false);

  useEffect(() => {
    const timer = isSo ? setTimeout(() => setHasLasted(true), durationMs) : undefined;
    return () => clearTimeout(timer);
  }, [isSo, durationMs]);

  return hasLasted;
}

import { useEffect, useEffectEvent, useRef } from 'react';

/** Acts whenever a value changes, and not for the value that it starts with. */
export function useOnChange(value: unknown, act: () => unknown): void {
  const last = useRef(value);
  const onChange = useEffectEvent(act);

  useEffect(() => {
    if (last.current !== value) onChange();
    last.current = value;
  }, [value]);
}

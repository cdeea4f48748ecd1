import type { Clock } from '@pots/server/clock.ts';

export interface SandboxClock extends Clock {
  jumpTo(instant: Date): Promise<void> | void;
}

import { SECOND_MS } from '../clock.ts';

const PROVIDER_TIMEOUT_MS = 10 * SECOND_MS;

/** The last argument of every call to a provider. An adapter gives up when the signal aborts. */
export interface CallOptions {
  signal: AbortSignal;
}

export function withinTimeout(): CallOptions {
  return { signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS) };
}

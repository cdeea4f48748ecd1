import pTimeout from 'p-timeout';
import { SECOND_MS } from '../clock.ts';

const TIMEOUT_MS = 10 * SECOND_MS;

/** The last argument of every call to a provider. The signal aborts when we stop waiting. */
export interface CallOptions {
  signal: AbortSignal;
}

/** Gives up after ten seconds, also on an adapter that ignores its signal. */
export async function callProvider<Answer>(
  call: (options: CallOptions) => Promise<Answer>,
): Promise<Answer> {
  const abort = new AbortController();

  try {
    return await pTimeout(call(abort), { milliseconds: TIMEOUT_MS });
  } catch (error) {
    abort.abort(error);
    throw error;
  }
}

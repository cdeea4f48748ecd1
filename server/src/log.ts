import { destination, pino, type Logger } from 'pino';
import type { Settings } from './settings.ts';

export function createLog(level: Settings['logLevel']): Logger {
  // PostgreSQL quotes the offending row in an error, and pg attaches its whole connection.
  return pino(
    { level, redact: ['err.detail', 'err.where', 'err.client'] },
    destination({ sync: false }),
  );
}

import { destination, pino, type Logger } from 'pino';
import type { Settings } from './settings.ts';

export function createLog(level: Settings['logLevel']): Logger {
  // PostgreSQL quotes the offending row in an error's detail and context.
  return pino({ level, redact: ['err.detail', 'err.where'] }, destination({ sync: false }));
}

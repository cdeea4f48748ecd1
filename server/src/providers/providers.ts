import type { Clearing } from './clearing.ts';
import type { IdealProvider } from './ideal-provider.ts';

/** A feature whose provider is missing answers "unavailable" before any money moves. */
export interface Providers {
  clearing?: Clearing;
  ideal?: IdealProvider;
}

import { sql } from 'kysely';
import type { Database } from '../db/database.ts';

export interface BookBalance {
  book: string;
  /** Positive where the bank owes it. */
  cents: number;
}

/** Every posting ever made, summed by book. Together the books are zero. */
export function trialBalance(db: Database): Promise<BookBalance[]> {
  return db
    .selectFrom('postings')
    .select(['book', sql<number>`sum(amount_cents)::bigint`.as('cents')])
    .groupBy('book')
    .orderBy('cents', 'desc')
    .execute();
}

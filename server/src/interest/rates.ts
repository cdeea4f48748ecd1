import type { Day, Interest, Overview } from '@pots/contract';
import type { Database } from '../db/database.ts';

export function rateOn(db: Database, day: Day): Promise<Overview['rate']> {
  return db
    .selectFrom('interestRates')
    .select(['annualPercent', 'capCents'])
    .where('validFrom', '<=', day)
    .orderBy('validFrom', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
}

export function allRates(db: Database): Promise<Interest['rates']> {
  return db.selectFrom('interestRates').selectAll().orderBy('validFrom', 'desc').execute();
}

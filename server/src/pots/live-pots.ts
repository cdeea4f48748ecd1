import { Refusal, type Pot } from '@pots/contract';
import type { Database } from '../db/database.ts';

/** The account's pots that are not deleted, in the customer's order. */
export async function livePots(db: Database, accountId: string): Promise<Pot[]> {
  const pots = await db
    .selectFrom('pots')
    .select(['id', 'name', 'colour', 'targetCents', 'balanceCents'])
    .select(['isMain', 'sortOrder', 'createdAt'])
    .where('accountId', '=', accountId)
    .where('archivedAt', 'is', null)
    .orderBy('sortOrder')
    .execute();

  return pots.map((pot) => ({ ...pot, createdAt: pot.createdAt.toISOString() }));
}

/** The pot with this id, or Main where none is named. */
export function findPot(pots: Pot[], potId?: string): Pot {
  const pot = pots.find(({ id, isMain }) => (potId ? id === potId : isMain));
  if (!pot) throw new Refusal('not_found');

  return pot;
}

import { Refusal, type Pot } from '@pots/contract';
import { anyOf } from '../db/batched.ts';
import type { Database } from '../db/database.ts';

/** The account's pots that are not deleted, in the customer's order. */
export async function livePots(db: Database, accountId: string): Promise<Pot[]> {
  return (await livePotsByAccount(db, [accountId])).get(accountId) ?? [];
}

export async function livePotsByAccount(
  db: Database,
  accountIds: readonly string[],
): Promise<Map<string, Pot[]>> {
  const rows = await db
    .selectFrom('pots')
    .select(['id', 'accountId', 'name', 'colour', 'targetCents', 'balanceCents'])
    .select(['isMain', 'sortOrder', 'createdAt'])
    .where('accountId', '=', anyOf(accountIds))
    .where('archivedAt', 'is', null)
    .orderBy('sortOrder')
    .execute();

  const byAccount = new Map<string, Pot[]>(accountIds.map((id) => [id, []]));
  for (const { accountId, createdAt, ...pot } of rows) {
    byAccount.get(accountId)?.push({ ...pot, createdAt: createdAt.toISOString() });
  }

  return byAccount;
}

/** The pot with this id, or Main where none is named. */
export function findPot(pots: Pot[], potId?: string): Pot {
  const pot = pots.find(({ id, isMain }) => (potId ? id === potId : isMain));
  if (!pot) throw new Refusal('not_found');

  return pot;
}

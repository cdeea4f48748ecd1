import type { Database } from '../db/database.ts';
import type { KeyResult } from './once.ts';

/**
 * Uses up a key without moving money, unless it was used before, and returns what stands for it.
 * The transaction must hold the account's lock.
 */
export async function claimKey(
  transaction: Database,
  accountId: string,
  claim: Omit<KeyResult, 'transactionId'>,
): Promise<KeyResult> {
  await transaction
    .insertInto('idempotencyKeys')
    .values({ accountId, ...claim })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  return transaction
    .selectFrom('idempotencyKeys')
    .selectAll()
    .where((where) => where.and({ accountId, key: claim.key, origin: claim.origin }))
    .executeTakeFirstOrThrow();
}

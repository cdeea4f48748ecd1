import { dayOf } from '@pots/contract';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { attemptEach, takeDueRows } from '../jobs/due-work.ts';
import type { Worker } from '../jobs/failures.ts';

const isCardHold = sql<boolean>`task = 'expire-card-holds'`;

/** Gives back what was reserved and never settled. It earns interest from the day it expired. */
export async function expireCardHolds(worker: Worker): Promise<void> {
  for await (const due of takeDueRows(worker, 'pendingPayments', isCardHold)) {
    await attemptEach(worker, due, ({ id, accountId, firstDueAt }) =>
      worker.ledger.book(accountId, {
        kind: 'release',
        transactionId: id,
        reason: 'expired',
        valueDay: dayOf(firstDueAt),
      }),
    );
  }
}

export async function isAnyHoldOverdue(db: Database, instant: Date): Promise<boolean> {
  const hold = await db
    .selectFrom('pendingPayments')
    .select('id')
    .where(isCardHold)
    .where('firstDueAt', '<', instant)
    .limit(1)
    .executeTakeFirst();

  return hold !== undefined;
}

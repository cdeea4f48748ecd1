import { Refusal, type Card } from '@pots/contract';
import type { Selectable, Updateable } from 'kysely';
import { fromKysely } from 'pg-boss';
import type { Bank } from '../bank.ts';
import { anyOf } from '../db/batched.ts';
import type { Database } from '../db/database.ts';
import type { Tables } from '../db/tables.ts';
import { withAccountLock } from '../ledger/account-lock.ts';

export type CardRow = Selectable<Tables['cards']>;
type Change = Updateable<Tables['cards']>;

export function toCard({ id, state, last4, linkedPotId, orderedAt, activatedAt }: CardRow): Card {
  return {
    id,
    state,
    last4: activatedAt && last4,
    linkedPotId,
    orderedAt: orderedAt.toISOString(),
  };
}

export async function newestCard(db: Database, accountId: string): Promise<Card | null> {
  return (await newestCards(db, [accountId])).get(accountId) ?? null;
}

export async function newestCards(
  db: Database,
  accountIds: readonly string[],
): Promise<Map<string, Card>> {
  const oldestFirst = await db
    .selectFrom('cards')
    .selectAll()
    .where('accountId', '=', anyOf(accountIds))
    .orderBy('position')
    .execute();

  return new Map(oldestFirst.map((card) => [card.accountId, toCard(card)]));
}

/** Changes a card under the account's lock, so that it holds for the very next payment. */
export function changeCard(
  { db, clock, jobs }: Bank,
  { accountId, cardId: id }: { accountId: string; cardId: string },
  decide: (card: CardRow, transaction: Database) => Change | Promise<Change>,
): Promise<CardRow> {
  return withAccountLock(db, accountId, async (transaction) => {
    const card = await transaction
      .selectFrom('cards')
      .selectAll()
      .where((where) => where.and({ id, accountId }))
      .executeTakeFirstOrThrow(() => new Refusal('not_found'));

    const change = await decide(card, transaction);

    const becomesBlocked = change.state === 'blocked' && card.state !== 'blocked';
    if (becomesBlocked) await jobs.wake('inform-card-processor', fromKysely(transaction));

    return transaction
      .updateTable('cards')
      .set(becomesBlocked ? { ...change, dueAt: clock.now(), attempts: 0 } : change)
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

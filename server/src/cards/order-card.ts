import { randomUUIDv7 as newId } from 'node:crypto';
import { Refusal } from '@pots/contract';
import { sql } from 'kysely';
import { fromKysely } from 'pg-boss';
import type { Handler } from '../http/handler.ts';
import { withAccountLock } from '../ledger/account-lock.ts';
import { findPot, livePots } from '../pots/live-pots.ts';
import { newestCard, toCard } from './cards.ts';

export const orderCard: Handler<'orderCard'> = (
  { db, clock, jobs, providers },
  { idempotencyKey },
  { accountId, authUid },
) =>
  withAccountLock(db, accountId, async (transaction, accountState) => {
    const sameOrder = await transaction
      .selectFrom('cards')
      .selectAll()
      .where((where) => where.and({ accountId, idempotencyKey }))
      .executeTakeFirst();
    if (sameOrder) return toCard(sameOrder);

    const previous = await newestCard(transaction, accountId);
    if (!providers.cardProcessor) throw new Refusal('cards_unavailable');
    if (accountState !== 'open') throw new Refusal(`account_${accountState}`);
    if (previous && previous.state !== 'blocked') throw new Refusal('card_exists');

    const pots = await livePots(transaction, accountId);
    const pot = pots.find(({ id }) => id === previous?.linkedPotId) ?? findPot(pots);
    const delivery = await transaction
      .selectFrom('customers')
      .select(sql<string>`first_name || ' ' || last_name`.as('name'))
      .select(['street', 'postcode', 'city', 'country'])
      .where('authUid', '=', authUid)
      .executeTakeFirstOrThrow();

    const now = clock.now();
    const card = await transaction
      .insertInto('cards')
      .values({
        id: newId(),
        accountId,
        idempotencyKey,
        linkedPotId: pot.id,
        state: 'ordered',
        delivery,
        orderedAt: now,
        dueAt: now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await jobs.wake('inform-card-processor', fromKysely(transaction));

    return toCard(card);
  });

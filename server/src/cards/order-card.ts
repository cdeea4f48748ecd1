import { randomUUIDv7 as newId } from 'node:crypto';
import { Refusal } from '@pots/contract';
import { sql } from 'kysely';
import { fromKysely } from 'pg-boss';
import type { AccountHolder } from '../auth/callers.ts';
import type { Bank } from '../bank.ts';
import type { Database } from '../db/database.ts';
import type { Handler } from '../http/handler.ts';
import { changeOnce } from '../ledger/claim-key.ts';
import { oncePerRequest } from '../ledger/once.ts';
import { findPot, livePots } from '../pots/live-pots.ts';
import { newestCard } from './cards.ts';

export const orderCard: Handler<'orderCard'> = async (bank, input, caller) => {
  const once = oncePerRequest('orderCard', input);
  await changeOnce(bank.db, caller.accountId, once, (transaction, accountState) => {
    if (accountState !== 'open') throw new Refusal(`account_${accountState}`);

    return addCard(bank, transaction, caller);
  });

  const card = await newestCard(bank.db, caller.accountId);
  if (!card) throw new Error('An ordered card is missing');

  return card;
};

async function addCard(
  { clock, jobs, providers }: Bank,
  transaction: Database,
  { accountId, authUid }: AccountHolder,
): Promise<void> {
  const previous = await newestCard(transaction, accountId);
  if (!providers.cardProcessor) throw new Refusal('cards_unavailable');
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
  await transaction
    .insertInto('cards')
    .values({
      id: newId(),
      accountId,
      linkedPotId: pot.id,
      state: 'ordered',
      delivery,
      orderedAt: now,
      dueAt: now,
    })
    .execute();
  await jobs.wake('inform-card-processor', fromKysely(transaction));
}

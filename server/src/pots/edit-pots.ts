import { randomUUIDv7 as newId } from 'node:crypto';
import {
  isLinkedTo,
  isPotNameTaken,
  limits,
  nextPotColour,
  potNameKey,
  Refusal,
} from '@pots/contract';
import { newestCard } from '../cards/cards.ts';
import type { Handler } from '../http/handler.ts';
import { withAccountLock } from '../ledger/account-lock.ts';
import { findPot, livePots } from './live-pots.ts';

export const createPot: Handler<'createPot'> = ({ db, clock }, input, { accountId }) =>
  withAccountLock(db, accountId, async (transaction) => {
    const pots = await livePots(transaction, accountId);

    if (pots.length >= limits.livePots) throw new Refusal('too_many_pots');
    if (isPotNameTaken(input.name, pots)) throw new Refusal('pot_name_taken');

    const createdAt = clock.now();
    const pot = {
      id: newId(),
      name: input.name,
      colour: input.colour ?? nextPotColour(pots),
      targetCents: input.targetCents ?? null,
      isMain: false,
      sortOrder: Math.max(...pots.map(({ sortOrder }) => sortOrder)) + 1,
    };

    await transaction
      .insertInto('pots')
      .values({ ...pot, accountId, nameKey: potNameKey(pot.name), createdAt })
      .execute();

    return { ...pot, balanceCents: 0, createdAt: createdAt.toISOString() };
  });

export const updatePot: Handler<'updatePot'> = ({ db }, { potId, ...changes }, { accountId }) =>
  withAccountLock(db, accountId, async (transaction) => {
    const pots = await livePots(transaction, accountId);
    const pot = findPot(pots, potId);
    const others = pots.filter((other) => other !== pot);
    const name = changes.name ?? pot.name;

    if (pot.isMain && name !== pot.name) throw new Refusal('main_pot_fixed');
    if (isPotNameTaken(name, others)) throw new Refusal('pot_name_taken');

    await transaction
      .updateTable('pots')
      .set({ ...changes, nameKey: potNameKey(name) })
      .where('id', '=', potId)
      .execute();

    return { ...pot, ...changes };
  });

export const deletePot: Handler<'deletePot'> = ({ db, clock }, { potId }, { accountId }) =>
  withAccountLock(db, accountId, async (transaction) => {
    const pot = findPot(await livePots(transaction, accountId), potId);
    const card = await newestCard(transaction, accountId);
    const pendingPayment = await transaction
      .selectFrom('pendingPayments')
      .select('id')
      .where('potId', '=', potId)
      .limit(1)
      .executeTakeFirst();

    if (pot.isMain) throw new Refusal('main_pot_fixed');
    if (isLinkedTo(card, potId)) throw new Refusal('pot_linked_to_card');
    if (pot.balanceCents > 0) throw new Refusal('pot_not_empty');
    if (pendingPayment) throw new Refusal('pot_has_pending_payment');

    await transaction
      .updateTable('pots')
      .set({ archivedAt: clock.now() })
      .where('id', '=', potId)
      .execute();

    return {};
  });

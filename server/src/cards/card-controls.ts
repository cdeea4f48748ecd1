import { Refusal } from '@pots/contract';
import type { Handler } from '../http/handler.ts';
import { findPot, livePots } from '../pots/live-pots.ts';
import { changeCard, toCard } from './cards.ts';

export const freezeCard: Handler<'freezeCard'> = (bank, { cardId, isFrozen }, { accountId }) =>
  changeCard(bank, { accountId, cardId }, ({ state }) => {
    if (state === 'ordered') throw new Refusal('card_not_activated');
    if (state === 'blocked') throw new Refusal('card_blocked');

    return { state: isFrozen ? 'frozen' : 'active' };
  }).then(toCard);

export const linkCard: Handler<'linkCard'> = (bank, { cardId, potId }, { accountId }) =>
  changeCard(bank, { accountId, cardId }, async ({ state }, transaction) => {
    if (state === 'blocked') throw new Refusal('card_blocked');

    return { linkedPotId: findPot(await livePots(transaction, accountId), potId).id };
  }).then(toCard);

export const blockCard: Handler<'blockCard'> = (bank, { cardId }, { accountId }) =>
  changeCard(bank, { accountId, cardId }, () => ({ state: 'blocked' })).then(toCard);

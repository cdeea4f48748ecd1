import { dayOf } from '@pots/contract';
import { newestCard } from '../cards/cards.ts';
import type { Handler } from '../http/handler.ts';
import { rateOn } from '../interest/rates.ts';
import { livePots } from './live-pots.ts';

export const overview: Handler<'overview'> = async ({ db, clock }, _input, { accountId }) => {
  const [account, pots, rate, card] = await Promise.all([
    db
      .selectFrom('accounts')
      .select(['iban', 'state', 'revision', 'owedCents'])
      .where('id', '=', accountId)
      .executeTakeFirstOrThrow(),
    livePots(db, accountId),
    rateOn(db, dayOf(clock.now())),
    newestCard(db, accountId),
  ]);

  const totalCents = pots.reduce((total, pot) => total + pot.balanceCents, 0);

  return { accountId, ...account, totalCents, rate, pots, card };
};

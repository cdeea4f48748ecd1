import { dayOf, monthOf, type Overview } from '@pots/contract';
import type { Bank } from '../bank.ts';
import { newestCard } from '../cards/cards.ts';
import type { Handler } from '../http/handler.ts';
import { accruedIn } from '../interest/accrued.ts';
import { rateOn } from '../interest/rates.ts';
import { livePots } from './live-pots.ts';

export const overview: Handler<'overview'> = (bank, _input, { accountId }) =>
  readOverview(bank, accountId);

export async function readOverview({ db, clock }: Bank, accountId: string): Promise<Overview> {
  const today = dayOf(clock.now());

  const [account, pots, rate, card] = await Promise.all([
    db
      .selectFrom('accounts')
      .select(['iban', 'state', 'revision', 'owedCents'])
      .select(accruedIn(monthOf(today)).as('accruedMilliCents'))
      .where('id', '=', accountId)
      .executeTakeFirstOrThrow(),
    livePots(db, accountId),
    rateOn(db, today),
    newestCard(db, accountId),
  ]);

  const totalCents = pots.reduce((total, pot) => total + pot.balanceCents, 0);

  return { accountId, ...account, today, totalCents, rate, pots, card };
}

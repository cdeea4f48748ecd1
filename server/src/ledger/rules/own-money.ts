import { potOrMain, type Account } from '../account.ts';
import type { Credit, Move, Repay } from '../commands.ts';
import { entry } from '../entry.ts';
import { bookedTransaction, withOtherPot, type Context, type Decision } from './decision.ts';

export function move(account: Account, command: Move, context: Context): Decision {
  const { amountCents, once } = command;
  const from = account.pots.get(command.fromPotId);
  const to = account.pots.get(command.toPotId);

  if (!from || !to) return { refusal: 'not_found' };
  if (from === to) return { refusal: 'same_pot' };
  if (account.state === 'closed') return { refusal: 'account_closed' };
  if (amountCents > from.balanceCents) return { refusal: 'insufficient_funds' };

  const label = { type: 'internal' } as const;
  const leaving = bookedTransaction(context, { once, label }, from, -amountCents);
  const arriving = bookedTransaction(context, { once, label }, to, amountCents);

  return {
    transactions: [withOtherPot(leaving, to), withOtherPot(arriving, from)],
    entries: [entry(amountCents, { from, to })],
  };
}

export function credit(account: Account, command: Credit, context: Context): Decision {
  if (account.state === 'closed') return { refusal: 'account_closed' };

  const pot = potOrMain(account, command.potId);

  return {
    transactions: [bookedTransaction(context, command, pot, command.amountCents)],
    entries: [entry(command.amountCents, { from: command.from, to: pot })],
  };
}

export function repay(
  account: Account,
  { potId, amountCents, once }: Repay,
  context: Context,
): Decision {
  const pot = account.pots.get(potId);
  const owedCents = account.owedCents - amountCents;

  if (!pot) return { refusal: 'not_found' };
  if (account.state === 'blocked') return { refusal: 'account_blocked' };
  if (owedCents < 0) return { refusal: 'more_than_owed' };
  if (amountCents > pot.balanceCents) return { refusal: 'insufficient_funds' };

  return {
    transactions: [
      bookedTransaction(context, { once, label: { type: 'card' } }, pot, -amountCents),
    ],
    entries: [entry(amountCents, { from: pot, to: 'owed' })],
    standing: { owedCents, owedSince: owedCents > 0 ? account.owedSince : null },
  };
}

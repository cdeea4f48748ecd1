import { limits, type Transaction } from '@pots/contract';
import { potOrMain, type Account } from './account.ts';
import type { Command, Credit, Hold, Label, Move, Release, Reverse, Settle } from './commands.ts';
import { spendingWith, spendingWithout } from './daily-limit.ts';
import {
  bookedTransaction,
  leaveAsIs,
  refuse,
  withOtherPot,
  type Booking,
  type Context,
  type Decision,
} from './decision.ts';
import { entry, type BankBook } from './entry.ts';

const MOVE_LABEL: Label = {
  type: 'internal',
  counterpartyName: null,
  counterpartyIban: null,
  description: '',
};

/** The rules of money. They change nothing and do no I/O. */
export function decide(account: Account, command: Command, context: Context): Decision {
  if (command.kind === 'move') return move(account, command, context);
  if (command.kind === 'credit') return credit(account, command, context);
  if (command.kind === 'hold') return hold(account, command, context);

  const payment = account.transactions.get(command.transactionId);
  if (!payment) return refuse('not_found');

  switch (command.kind) {
    case 'settle':
      return settle(payment, command, context);
    case 'release':
      return release(account, payment, command);
    case 'reverse':
      return reverse(account, payment, command, context);
  }
}

function move(account: Account, command: Move, context: Context): Decision {
  const { amountCents, once } = command;
  const from = account.pots.get(command.fromPotId);
  const to = account.pots.get(command.toPotId);

  if (!from || !to) return refuse('not_found');
  if (from === to) return refuse('same_pot');
  if (account.state === 'closed') return refuse('account_closed');
  if (amountCents > from.balanceCents) return refuse('insufficient_funds');

  const leaving = bookedTransaction(context, { once, label: MOVE_LABEL }, from, -amountCents);
  const arriving = bookedTransaction(context, { once, label: MOVE_LABEL }, to, amountCents);

  return {
    ok: true,
    transactions: [withOtherPot(leaving, to), withOtherPot(arriving, from)],
    entries: [entry(amountCents, { from, to })],
  };
}

function credit(account: Account, command: Credit, context: Context): Decision {
  if (account.state === 'closed') return refuse('account_closed');

  const pot = potOrMain(account, command.potId);

  return {
    ok: true,
    transactions: [bookedTransaction(context, command, pot, command.amountCents)],
    entries: [entry(command.amountCents, { from: command.from, to: pot })],
  };
}

function hold(account: Account, command: Hold, context: Context): Decision {
  const { amountCents, label } = command;
  const pot = account.pots.get(command.potId);
  const spending = spendingWith(account, amountCents, context.today);
  const isTransfer = label.type === 'transfer_out';

  if (!pot) return refuse('not_found');
  if (account.state === 'closed') return refuse('account_closed');
  if (account.state === 'blocked') return refuse('account_blocked');
  if (label.counterpartyIban === account.iban) return refuse('own_iban');
  if (isTransfer && amountCents > limits.transferCents) return refuse('transfer_limit_exceeded');
  if (amountCents > pot.balanceCents) return refuse('insufficient_funds');
  if (spending.spentCents > limits.dailyPaymentsCents) return refuse('daily_limit_exceeded');

  const payment = bookedTransaction(context, command, pot, -amountCents);

  return {
    ok: true,
    transactions: [{ ...payment, state: 'pending', bookedAt: null }],
    entries: [entry(amountCents, { from: pot, to: 'in_flight' })],
    spending,
  };
}

function settle(payment: Transaction, { to }: Pick<Settle, 'to'>, { now }: Context): Booking {
  if (payment.state !== 'pending') return leaveAsIs(payment);

  return {
    ok: true,
    transactions: [{ ...payment, state: 'booked', bookedAt: now }],
    entries: [entry(-payment.amountCents, { from: 'in_flight', to })],
  };
}

function release(account: Account, payment: Transaction, { reason }: Release): Booking {
  if (payment.state !== 'pending') return leaveAsIs(payment);

  return giveBack(account, { ...payment, state: 'failed', failureReason: reason }, 'in_flight');
}

function reverse(
  account: Account,
  payment: Transaction,
  { from, reason }: Reverse,
  context: Context,
): Booking {
  // The news of a return can overtake the news that the payment arrived.
  const arrival = settle(payment, { to: from }, context);
  const [arrived] = arrival.transactions;
  if (arrived.state !== 'booked') return leaveAsIs(payment);

  const reversal = giveBack(
    account,
    { ...arrived, state: 'reversed', failureReason: reason },
    from,
  );

  return { ...reversal, entries: [...arrival.entries, ...reversal.entries] };
}

function giveBack(account: Account, payment: Transaction, from: BankBook): Booking {
  const pot = potOrMain(account, payment.potId);

  return {
    ok: true,
    transactions: [withOtherPot(payment, pot)],
    entries: [entry(-payment.amountCents, { from, to: pot })],
    spending: spendingWithout(account, payment),
  };
}

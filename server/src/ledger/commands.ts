import type { FailureReason, Transaction } from '@pots/contract';
import type { TaskName } from '../jobs/jobs.ts';
import type { BankBook } from './entry.ts';
import type { Once } from './once.ts';

/** How a payment reads in the customer's Activity. */
export type Label = Pick<
  Transaction,
  'type' | 'counterpartyName' | 'counterpartyIban' | 'description'
>;

/** Between two pots of the account. */
export interface Move {
  kind: 'move';
  once: Once;
  fromPotId: string;
  toPotId: string;
  amountCents: number;
}

/** Money from outside. It lands in Main unless it names a pot that still exists. */
export interface Credit {
  kind: 'credit';
  once: Once;
  from: BankBook;
  potId?: string;
  amountCents: number;
  label: Label;
}

/** A pending payment: the money leaves the pot now, and the task sees it through. */
export interface Hold {
  kind: 'hold';
  once: Once;
  potId: string;
  amountCents: number;
  label: Label;
  task: TaskName;
}

/** A pending payment arrived. */
export interface Settle {
  kind: 'settle';
  transactionId: string;
  to: BankBook;
}

/** A pending payment failed, and its money comes back. */
export interface Release {
  kind: 'release';
  transactionId: string;
  reason: FailureReason;
}

/** A payment arrived and was sent back. */
export interface Reverse {
  kind: 'reverse';
  transactionId: string;
  from: BankBook;
  reason: FailureReason;
}

/**
 * All that can happen to an account's money. Each is safe to submit twice: those that create a
 * transaction carry a key, and the others only ever take a transaction forward.
 */
export type Command = Move | Credit | Hold | Settle | Release | Reverse;

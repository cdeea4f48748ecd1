import type { Day, RefusalCode, Transaction } from '@pots/contract';
import type { LivePot, Spending } from './account.ts';
import type { Label } from './commands.ts';
import type { Entry } from './entry.ts';
import type { Once } from './once.ts';

/** Time and new ids are handed in, which keeps the rules pure. */
export interface Context {
  now: string;
  today: Day;
  newId: () => string;
}

export interface Refused {
  ok: false;
  code: RefusalCode;
}

export interface Booking {
  ok: true;
  /** As they stand afterwards. The first is the command's answer. */
  transactions: [Transaction, ...Transaction[]];
  /** None where the command has nothing left to do. */
  entries: Entry[];
  spending?: Spending;
}

export type Decision = Booking | Refused;

export function refuse(code: RefusalCode): Refused {
  return { ok: false, code };
}

export function leaveAsIs(transaction: Transaction): Booking {
  return { ok: true, transactions: [transaction], entries: [] };
}

export function bookedTransaction(
  { now, newId }: Context,
  { once, label }: { once: Once; label: Label },
  pot: LivePot,
  amountCents: number,
): Transaction {
  return {
    id: newId(),
    potId: pot.id,
    potName: pot.name,
    amountCents,
    type: label.type,
    counterpartyName: label.counterpartyName,
    counterpartyIban: label.counterpartyIban,
    otherPotId: null,
    otherPotName: null,
    description: label.description,
    state: 'booked',
    failureReason: null,
    idempotencyKey: once.key,
    createdAt: now,
    bookedAt: now,
  };
}

export function withOtherPot(transaction: Transaction, pot: LivePot): Transaction {
  if (pot.id === transaction.potId) return transaction;

  return { ...transaction, otherPotId: pot.id, otherPotName: pot.name };
}

import { z } from 'zod';
import { cents, id, instant } from '../fields.ts';

export const transactionTypes = [
  'transfer_out',
  'transfer_in',
  'internal',
  'ideal_payment',
  'ideal_topup',
  'card',
  'interest',
] as const;
export type TransactionType = (typeof transactionTypes)[number];

const failureReason = z.enum([
  'wrong_account',
  'account_closed',
  'account_blocked',
  'cancelled',
  'expired',
  'unspecified',
]);
/** Why a payment failed or was reversed. */
export type FailureReason = z.output<typeof failureReason>;

/** What happened to one pot. A move between pots is two of these, one for each pot. */
export const transactionSchema = z.object({
  id,
  potId: id,
  /** The pot's name today, or its last name if it was deleted. */
  potName: z.string(),
  /** Negative when money leaves the pot. */
  amountCents: cents,
  /** What a card settlement cost on top of that, which the pot could not cover. */
  owedCents: cents,
  type: z.enum(transactionTypes),
  counterpartyName: z.string().nullable(),
  counterpartyIban: z.string().nullable(),
  /** The other side of a move; or Main, when money came back after its own pot was deleted. */
  otherPotId: id.nullable(),
  otherPotName: z.string().nullable(),
  description: z.string(),
  state: z.enum(['pending', 'booked', 'failed', 'reversed']),
  failureReason: failureReason.nullable(),
  idempotencyKey: id,
  createdAt: instant,
  bookedAt: instant.nullable(),
});
export type Transaction = z.output<typeof transactionSchema>;
export type TransactionState = Transaction['state'];

/** The answer to a money action: its transaction, and what the pots that it touched now hold. */
export const receiptSchema = z.object({
  transaction: transactionSchema,
  balances: z.array(z.object({ potId: id, balanceCents: cents })),
});
export type Receipt = z.output<typeof receiptSchema>;

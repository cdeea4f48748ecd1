import type { Transaction } from '@pots/contract';
import type { Tables } from '../db/tables.ts';

export type TransactionRow = Tables['namedTransactions'];

export function toTransaction(row: TransactionRow): Transaction {
  const { accountId: _accountId, position: _position, createdAt, bookedAt, ...fields } = row;

  return {
    ...fields,
    createdAt: createdAt.toISOString(),
    bookedAt: bookedAt?.toISOString() ?? null,
  };
}

import type { ClientBase } from 'pg';
import type { Account, LivePot, Owned } from './account.ts';
import type { Command } from './commands.ts';
import type { KeyResult, Once } from './once.ts';
import { bulkStatement, THE_IDS } from './statement.ts';
import { toTransaction, type TransactionRow } from './transaction-row.ts';

export interface Submission {
  accountId: string;
  command: Command;
}

/** What to do about an account that another transaction has locked. */
export type WhenLocked = 'skip' | 'wait';

type AccountRow = Omit<Account, 'pots' | 'transactions' | 'keyResults'>;

const LOCK_ACCOUNTS = `
  select id, iban, state, spent_day as "spentDay", spent_cents as "spentCents"
  from accounts
  where id = ${THE_IDS}
  for no key update`;

const lockAccounts = {
  skip: bulkStatement<string, AccountRow>('lock-free-accounts', `${LOCK_ACCOUNTS} skip locked`),
  wait: bulkStatement<string, AccountRow>('lock-accounts', LOCK_ACCOUNTS),
};

const selectPots = bulkStatement<string, Owned<LivePot>>(
  'select-pots',
  `select id, account_id as "accountId", name, is_main as "isMain", balance_cents as "balanceCents"
   from pots
   where account_id = ${THE_IDS} and archived_at is null`,
);

const selectKeyResults = bulkStatement<Owned<Pick<Once, 'key' | 'origin'>>, Owned<KeyResult>>(
  'select-key-results',
  `select wanted.*, request_hash as "requestHash", transaction_id as "transactionId",
     refusal_code as "refusalCode"
   from json_to_recordset($1) as wanted ("accountId" uuid, key uuid, origin key_origin)
   join idempotency_keys as used
     on (used.account_id, used.key, used.origin) = ("accountId", wanted.key, wanted.origin)`,
);

const selectTransactions = bulkStatement<string, TransactionRow>(
  'select-transactions',
  `select id, position, account_id as "accountId", pot_id as "potId", pot_name as "potName",
     amount_cents as "amountCents", type, state, counterparty_name as "counterpartyName",
     counterparty_iban as "counterpartyIban", other_pot_id as "otherPotId",
     other_pot_name as "otherPotName", description, failure_reason as "failureReason",
     idempotency_key as "idempotencyKey", created_at as "createdAt", booked_at as "bookedAt"
   from named_transactions
   where id = ${THE_IDS}`,
);

/** Locks the accounts of a batch and reads what its commands need. A skipped account is absent. */
export async function loadAccounts(
  client: ClientBase,
  batch: Submission[],
  whenLocked: WhenLocked,
): Promise<Map<string, Account>> {
  const accountIds = [...new Set(batch.map(({ accountId }) => accountId))];
  const keys = batch.flatMap(({ accountId, command }) =>
    'once' in command ? [{ accountId, key: command.once.key, origin: command.once.origin }] : [],
  );

  // Separate statements, because only one that starts after the lock sees the last holder's writes.
  const [locked, pots, keyResults] = await Promise.all([
    lockAccounts[whenLocked](client, accountIds),
    selectPots(client, accountIds),
    selectKeyResults(client, keys),
  ]);

  const transactions = await selectTransactions(client, [
    ...batch.flatMap(({ command }) => ('transactionId' in command ? [command.transactionId] : [])),
    ...keyResults.flatMap(({ transactionId }) => transactionId ?? []),
  ]);

  const accounts = new Map<string, Account>();
  for (const row of locked) {
    accounts.set(row.id, { ...row, pots: new Map(), transactions: new Map(), keyResults: [] });
  }
  for (const pot of pots) accounts.get(pot.accountId)?.pots.set(pot.id, pot);
  for (const result of keyResults) accounts.get(result.accountId)?.keyResults.push(result);
  for (const row of transactions) {
    accounts.get(row.accountId)?.transactions.set(row.id, toTransaction(row));
  }

  return accounts;
}

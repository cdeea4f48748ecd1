import type { Transaction } from '@pots/contract';
import type { ClientBase } from 'pg';
import type { LivePot, Owned, Spending } from './account.ts';
import type { Draft } from './draft.ts';
import type { KeyResult } from './once.ts';
import { bulkStatement, THE_IDS } from './statement.ts';

const saveTransactions = bulkStatement<Owned<Transaction>>(
  'save-transactions',
  `insert into transactions (
     id, account_id, pot_id, amount_cents, type, state, counterparty_name, counterparty_iban,
     other_pot_id, description, failure_reason, idempotency_key, created_at, booked_at)
   select * from json_to_recordset($1) as (
     id uuid, "accountId" uuid, "potId" uuid, "amountCents" bigint, type transaction_type,
     state transaction_state, "counterpartyName" text, "counterpartyIban" text, "otherPotId" uuid,
     description text, "failureReason" text, "idempotencyKey" uuid, "createdAt" timestamptz,
     "bookedAt" timestamptz)
   on conflict (id) do update set
     state = excluded.state, other_pot_id = excluded.other_pot_id,
     failure_reason = excluded.failure_reason, booked_at = excluded.booked_at`,
);

const addPendingPayments = bulkStatement<Owned<Transaction>>(
  'add-pending-payments',
  `insert into pending_payments (id, account_id, pot_id, type, due_at)
   select * from json_to_recordset($1) as (
     id uuid, "accountId" uuid, "potId" uuid, type transaction_type, "createdAt" timestamptz)`,
);

const endPendingPayments = bulkStatement<string>(
  'end-pending-payments',
  `delete from pending_payments where id = ${THE_IDS}`,
);

const addEntries = bulkStatement<Draft['entries'][number]>(
  'add-entries',
  `insert into entries (id, account_id, transaction_id, kind, created_at)
   select * from json_to_recordset($1) as (
     id uuid, "accountId" uuid, "transactionId" uuid, kind text, "createdAt" timestamptz)`,
);

const addPostings = bulkStatement<Draft['postings'][number]>(
  'add-postings',
  `insert into postings (entry_id, account_id, book, pot_id, amount_cents, booking_day, value_day)
   select *, day from json_to_recordset($1) as (
     "entryId" uuid, "accountId" uuid, book text, "potId" uuid, "amountCents" bigint, day date)`,
);

const setBalances = bulkStatement<Pick<LivePot, 'id' | 'balanceCents'>>(
  'set-balances',
  `update pots set balance_cents = "balanceCents"
   from json_to_recordset($1) as changed (id uuid, "balanceCents" bigint)
   where pots.id = changed.id`,
);

const setSpending = bulkStatement<Spending & { id: string }>(
  'set-spending',
  `update accounts set spent_day = "spentDay", spent_cents = "spentCents"
   from json_to_recordset($1) as changed (id uuid, "spentDay" date, "spentCents" bigint)
   where accounts.id = changed.id`,
);

const addKeyResults = bulkStatement<Owned<KeyResult>>(
  'add-key-results',
  `insert into idempotency_keys (account_id, key, origin, request_hash, transaction_id, refusal_code)
   select * from json_to_recordset($1) as (
     "accountId" uuid, key uuid, origin key_origin, "requestHash" text, "transactionId" uuid,
     "refusalCode" text)`,
);

/** Sends all of a batch's writes at once, in this order. */
export async function writeDraft(client: ClientBase, draft: Draft): Promise<void> {
  const balances = [...draft.changedPots].map(({ id, balanceCents }) => ({ id, balanceCents }));
  const spending = [...draft.changedAccounts].map(({ id, spentDay, spentCents }) => ({
    id,
    spentDay,
    spentCents,
  }));

  await Promise.all([
    saveTransactions(client, [...draft.transactions.values()]),
    addPendingPayments(client, draft.newPendingPayments),
    endPendingPayments(client, draft.endedPendingPayments),
    addEntries(client, draft.entries),
    addPostings(client, draft.postings),
    setBalances(client, balances),
    setSpending(client, spending),
    addKeyResults(client, draft.keyResults),
  ]);
}

import { Refusal, transactionTypes, type Transaction } from '@pots/contract';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import type { Handler } from '../http/handler.ts';
import { toTransaction, type TransactionRow } from '../ledger/transaction-row.ts';

export const listTransactions: Handler<'listTransactions'> = async (
  { db },
  { potId, type, cursor, limit },
  { accountId },
) => {
  if (potId) await refuseOthersPot(db, accountId, potId);

  const owner = potId ? sql`pot_id = ${potId}` : sql`account_id = ${accountId}`;
  const types = type ? [type] : transactionTypes;
  const before = cursor ? (await findRow(db, accountId, cursor)).position : Number.MAX_SAFE_INTEGER;

  // Merging the newest of each type lets two indexes serve every filter, however long the history.
  const { rows } = await sql<TransactionRow>`
    select newest.*
    from unnest(${types}::transaction_type[]) as wanted (type),
      lateral (
        select * from named_transactions
        where ${owner} and type = wanted.type and position < ${before}
        order by position desc
        limit ${limit + 1}
      ) as newest
    order by position desc
    limit ${limit + 1}`.execute(db);

  const transactions = rows.slice(0, limit).map(toTransaction);
  const last = rows.length > limit ? transactions.at(-1) : undefined;

  return { transactions, nextCursor: last?.id ?? null };
};

export const getTransaction: Handler<'getTransaction'> = (
  { db },
  { transactionId },
  { accountId },
) => findTransaction(db, accountId, transactionId);

export async function findTransaction(
  db: Database,
  accountId: string,
  id: string,
): Promise<Transaction> {
  return toTransaction(await findRow(db, accountId, id));
}

function findRow(db: Database, accountId: string, id: string): Promise<TransactionRow> {
  return db
    .selectFrom('namedTransactions')
    .selectAll()
    .where((where) => where.and({ id, accountId }))
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}

/** A deleted pot passes: its history stays. */
async function refuseOthersPot(db: Database, accountId: string, id: string): Promise<void> {
  await db
    .selectFrom('pots')
    .select('id')
    .where((where) => where.and({ id, accountId }))
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}

import {
  Refusal,
  transactionTypes,
  type CheckedInput,
  type Decline,
  type Output,
  type TransactionType,
} from '@pots/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../db/database.ts';
import type { Tables } from '../db/tables.ts';
import type { Handler } from '../http/handler.ts';
import { toTransaction, type TransactionRow } from '../ledger/transaction-row.ts';

interface Span {
  owner: Expression<SqlBool>;
  beforePosition: number;
  rows: number;
}

type DeclineRow = Tables['cardDeclines'] & { potName: string };

export const listTransactions: Handler<'listTransactions'> = ({ db }, input, { accountId }) =>
  readActivity(db, accountId, input);

export async function readActivity(
  db: Database,
  accountId: string,
  { potId, type, cursor, limit }: CheckedInput<'listTransactions'>,
): Promise<Output<'listTransactions'>> {
  if (potId) await refuseOthersPot(db, accountId, potId);

  const span: Span = {
    owner: potId ? sql`pot_id = ${potId}` : sql`account_id = ${accountId}`,
    beforePosition: cursor ? await positionOf(db, accountId, cursor) : Number.MAX_SAFE_INTEGER,
    rows: limit + 1,
  };
  const [transactions, declines] = await Promise.all([
    newestTransactions(db, span, type ? [type] : transactionTypes),
    !type || type === 'card' ? newestDeclines(db, span) : [],
  ]);

  const newest = [...transactions, ...declines].toSorted((a, b) => b.position - a.position);
  const page = newest.slice(0, limit);

  return {
    transactions: page.filter((row) => 'type' in row).map(toTransaction),
    declines: page.filter((row) => 'reason' in row).map(toDecline),
    nextCursor: (newest.length > limit && page.at(-1)?.id) || null,
  };
}

/** Merging the newest of each type lets two indexes serve every filter, however long the history. */
async function newestTransactions(
  db: Database,
  span: Span,
  types: readonly TransactionType[],
): Promise<TransactionRow[]> {
  const { rows } = await sql<TransactionRow>`
    select newest.*
    from unnest(${types}::transaction_type[]) as wanted (type),
      lateral (
        select * from named_transactions
        where ${span.owner} and type = wanted.type and position < ${span.beforePosition}
        order by position desc
        limit ${span.rows}
      ) as newest
    order by position desc
    limit ${span.rows}`.execute(db);

  return rows;
}

function newestDeclines(
  db: Database,
  { owner, beforePosition, rows }: Span,
): Promise<DeclineRow[]> {
  return db
    .selectFrom('cardDeclines')
    .selectAll()
    .select(sql<string>`(select name from pots where pots.id = pot_id)`.as('potName'))
    .where(owner)
    .where('position', '<', beforePosition)
    .orderBy('position', 'desc')
    .limit(rows)
    .execute();
}

function toDecline({
  accountId: _accountId,
  position: _position,
  createdAt,
  ...fields
}: DeclineRow): Decline {
  return { ...fields, createdAt: createdAt.toISOString() };
}

async function positionOf(db: Database, accountId: string, id: string): Promise<number> {
  const { position } = await db
    .selectFrom('transactions')
    .select('position')
    .where((where) => where.and({ id, accountId }))
    .unionAll(
      db
        .selectFrom('cardDeclines')
        .select('position')
        .where((where) => where.and({ id, accountId })),
    )
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));

  return position;
}

/** A deleted pot passes: its history stays. */
async function refuseOthersPot(db: Database, accountId: string, id: string): Promise<void> {
  await db
    .selectFrom('pots')
    .select('id')
    .where((where) => where.and({ id, accountId }))
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}

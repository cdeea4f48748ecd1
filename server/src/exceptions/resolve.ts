import { limits, Refusal } from '@pots/contract';
import type { Selectable } from 'kysely';
import { audited, type Desk } from '../audit/audit-log.ts';
import type { Bank } from '../bank.ts';
import type { Tables } from '../db/tables.ts';
import { faultyField } from '../http/problems.ts';
import { oncePerEvent } from '../ledger/once.ts';

export type OpenException = Selectable<Tables['exceptions']> & { customerId: string | null };

/** Oldest first. */
export function openExceptions(
  { db }: Bank,
  filter: { id?: string } = {},
): Promise<OpenException[]> {
  return db
    .selectFrom('exceptions')
    .leftJoin('accounts', 'accounts.id', 'accountId')
    .selectAll('exceptions')
    .select('customerId')
    .where('resolvedAt', 'is', null)
    .where((where) => where.and({ 'exceptions.id': filter.id }))
    .orderBy('createdAt')
    .limit(limits.pageRows)
    .execute();
}

/** Takes an exception off the list. With an IBAN, its unplaced money goes to that account first. */
export async function resolveException(
  desk: Desk,
  id: string,
  { note, iban }: { note: string; iban?: string },
): Promise<void> {
  if (iban) await chooseAccount(desk, id, iban);
  await placeMoney(desk, id);

  await audited(desk, async (transaction) => {
    const { kind, reference } = await transaction
      .updateTable('exceptions')
      .set({ resolvedAt: desk.clock.now() })
      .where('id', '=', id)
      .where('resolvedAt', 'is', null)
      .returningAll()
      .executeTakeFirstOrThrow(() => new Refusal('not_found'));

    return { action: 'resolved an exception', detail: `${kind} ${reference}: ${note}` };
  });
}

/** The first choice stands, so two operators cannot give the money to two accounts. */
function chooseAccount(desk: Desk, id: string, iban: string): Promise<void> {
  return audited(desk, async (transaction) => {
    const account = await transaction
      .selectFrom('accounts')
      .select(['id', 'customerId'])
      .where('iban', '=', iban)
      .where('state', '<>', 'closed')
      .executeTakeFirstOrThrow(() =>
        faultyField('iban', 'is not an account of ours that can receive money'),
      );

    const { detail } = await transaction
      .updateTable('exceptions')
      .set({ placedIn: account.id })
      .where('id', '=', id)
      .where('unplaced', 'is not', null)
      .where('placedIn', 'is', null)
      .where('resolvedAt', 'is', null)
      .returning('detail')
      .executeTakeFirstOrThrow(() =>
        faultyField('iban', 'must be empty: no money is left to place'),
      );

    return { action: 'placed money', customerId: account.customerId, detail };
  });
}

async function placeMoney({ db, ledger }: Bank, id: string): Promise<void> {
  const exception = await db
    .selectFrom('exceptions')
    .select(['unplaced', 'placedIn'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!exception?.unplaced || !exception.placedIn) return;

  const { amountCents, book } = exception.unplaced;
  const type = book === 'ideal' ? 'ideal_topup' : 'transfer_in';

  await ledger.book(exception.placedIn, {
    kind: 'credit',
    once: oncePerEvent('exception', id),
    from: book,
    amountCents,
    label: { type },
  });
}

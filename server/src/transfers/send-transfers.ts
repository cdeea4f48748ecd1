import { limits } from '@pots/contract';
import { sql, type NotNull } from 'kysely';
import type { Bank } from '../bank.ts';
import { attemptEach, takeDueRows } from '../jobs/due-work.ts';
import type { TaskName } from '../jobs/jobs.ts';
import { oncePerEvent } from '../ledger/once.ts';
import { callProvider } from '../providers/call-provider.ts';
import type { OutgoingTransfer } from '../providers/clearing.ts';
import { creditPayee } from './credit-payee.ts';
import { failureReasonOf } from './reason-codes.ts';

type PendingTransfer = Omit<OutgoingTransfer, 'txId'> & { id: string; accountId: string };

/** Hands pending transfers to clearing, and again for as long as their outcome stays out. */
export function sendDueTransfers(bank: Bank): Promise<void> {
  return forEachDueTransfer(bank, 'send-transfers', handToClearing);
}

/** Between two of our customers. A task of its own, so that slow clearing does not hold it up. */
export function deliverDueTransfers(bank: Bank): Promise<void> {
  return forEachDueTransfer(bank, 'deliver-transfers', deliverOurselves);
}

async function forEachDueTransfer(
  bank: Bank,
  task: TaskName,
  handle: (bank: Bank, transfer: PendingTransfer) => Promise<void>,
): Promise<void> {
  for await (const due of takeDueRows(bank, 'pendingPayments', sql`task = ${task}`)) {
    const ids = due.map(({ id }) => id);

    await attemptEach(bank, await loadTransfers(bank, ids), (transfer) => handle(bank, transfer));
  }
}

function loadTransfers({ db }: Bank, ids: string[]): Promise<PendingTransfer[]> {
  return db
    .selectFrom('transactions')
    .innerJoin('accounts', 'accounts.id', 'accountId')
    .innerJoin('customers', 'customers.id', 'customerId')
    .select([
      'transactions.id',
      'accountId',
      sql<number>`-amount_cents`.as('amountCents'),
      sql<string>`left(first_name || ' ' || last_name, ${limits.nameLength})`.as('payerName'),
      'iban as payerIban',
      'counterpartyName as payeeName',
      'counterpartyIban as payeeIban',
      'description',
    ])
    .where('transactions.id', 'in', ids)
    .$narrowType<{ payeeName: NotNull; payeeIban: NotNull }>()
    .execute();
}

async function handToClearing(
  { providers: { clearing } }: Bank,
  transfer: PendingTransfer,
): Promise<void> {
  if (!clearing) throw new Error('No clearing provider is configured');

  const { id, accountId: _accountId, ...details } = transfer;
  await callProvider((options) => clearing.sendTransfer({ txId: id, ...details }, options));
}

/** The credit comes first. After a crash half-way the transfer is still pending, and runs again. */
async function deliverOurselves(bank: Bank, transfer: PendingTransfer): Promise<void> {
  const { id: transactionId, accountId } = transfer;

  const once = oncePerEvent('transfer', transactionId);
  const returnCode = await creditPayee(bank, transfer, { once, from: 'between_customers' });

  await bank.ledger.book(
    accountId,
    returnCode
      ? { kind: 'release', transactionId, reason: failureReasonOf(returnCode) }
      : { kind: 'settle', transactionId, to: 'between_customers' },
  );
}

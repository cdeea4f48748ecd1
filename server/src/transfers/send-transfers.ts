import { sql, type NotNull } from 'kysely';
import type { Bank } from '../bank.ts';
import { attemptEach, takeDueRows } from '../jobs/due-work.ts';
import { oncePerEvent } from '../ledger/once.ts';
import { withinTimeout } from '../providers/call-options.ts';
import type { OutgoingTransfer } from '../providers/clearing.ts';
import { creditPayee } from './credit-payee.ts';
import { isOurIban } from './our-ibans.ts';
import { failureReasonOf } from './reason-codes.ts';

type PendingTransfer = Omit<OutgoingTransfer, 'txId'> & { id: string; accountId: string };

/** Hands pending transfers on, and again for as long as their outcome stays out. */
export async function sendDueTransfers(bank: Bank): Promise<void> {
  for await (const due of takeDueRows(bank, 'pendingPayments', sql`type = 'transfer_out'`)) {
    const transfers = await loadTransfers(
      bank,
      due.map(({ id }) => id),
    );

    await attemptEach(bank, transfers, (transfer) =>
      isOurIban(bank, transfer.payeeIban)
        ? deliverOurselves(bank, transfer)
        : handToClearing(bank, transfer),
    );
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
      sql<string>`first_name || ' ' || last_name`.as('payerName'),
      'iban as payerIban',
      'counterpartyName as payeeName',
      'counterpartyIban as payeeIban',
      'description',
    ])
    .where('transactions.id', 'in', ids)
    .$narrowType<{ payeeName: NotNull; payeeIban: NotNull }>()
    .execute();
}

async function handToClearing({ providers }: Bank, transfer: PendingTransfer): Promise<void> {
  if (!providers.clearing) throw new Error('No clearing provider is configured');

  const { id, accountId: _accountId, ...details } = transfer;
  await providers.clearing.sendTransfer({ txId: id, ...details }, withinTimeout());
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

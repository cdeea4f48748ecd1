import type { Worker } from '../jobs/failures.ts';
import { forEachDuePayment, type DuePayment } from '../payments/due-payments.ts';
import { oncePerEvent } from '../ledger/once.ts';
import { callProvider } from '../providers/call-provider.ts';
import type { OutgoingTransfer } from '../providers/clearing.ts';
import { creditPayee } from './credit-payee.ts';
import { failureReasonOf } from './reason-codes.ts';

/** Hands pending transfers to clearing, and again for as long as their outcome stays out. */
export async function sendDueTransfers(worker: Worker): Promise<void> {
  const { clearing } = worker.providers;
  if (!clearing) return;

  await forEachDuePayment(worker, (payment) =>
    callProvider((options) => clearing.sendTransfer(asTransfer(payment), options)),
  );
}

/**
 * Between two of our customers. The credit comes first: after a crash half-way the transfer is
 * still pending, and runs again.
 */
export function deliverDueTransfers(worker: Worker): Promise<void> {
  return forEachDuePayment(worker, async (payment) => {
    const { id: transactionId, accountId } = payment;

    const source = {
      once: oncePerEvent('transfer', transactionId),
      from: 'between_customers',
    } as const;
    const returnCode = await creditPayee(worker, asTransfer(payment), source);

    await worker.ledger.book(
      accountId,
      returnCode
        ? { kind: 'release', transactionId, reason: failureReasonOf(returnCode) }
        : { kind: 'settle', transactionId, to: 'between_customers' },
    );
  });
}

function asTransfer(payment: DuePayment): OutgoingTransfer {
  const {
    id: txId,
    amountCents,
    payerName,
    payerIban,
    payeeName,
    payeeIban,
    description,
  } = payment;
  if (!payeeName || !payeeIban) throw new Error(`Transfer ${txId} has no payee`);

  return { txId, amountCents, payerName, payerIban, payeeName, payeeIban, description };
}

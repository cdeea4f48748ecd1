import type { Worker } from '../jobs/failures.ts';
import { forEachDuePayment } from '../payments/due-payments.ts';

/** Gives back what was reserved and never settled, whether or not the processor says so. */
export function expireCardHolds(worker: Worker): Promise<void> {
  return forEachDuePayment(worker, ({ id, accountId }) =>
    worker.ledger.book(accountId, { kind: 'release', transactionId: id, reason: 'expired' }),
  );
}

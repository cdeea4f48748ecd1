import type { Bank } from '../bank.ts';
import { forEachDuePayment } from '../payments/due-payments.ts';

/** Gives back what was reserved and never settled, whether or not the processor says so. */
export function expireCardHolds(bank: Bank): Promise<void> {
  return forEachDuePayment(bank, 'expire-card-holds', ({ id, accountId }) =>
    bank.ledger.book(accountId, { kind: 'release', transactionId: id, reason: 'expired' }),
  );
}

import { forgetExpiredSignIns } from './auth/forget-expired.ts';
import type { Bank } from './bank.ts';
import { listOldDebts } from './cards/debts.ts';
import { expireCardHolds } from './cards/expire-holds.ts';
import { informCardProcessor } from './cards/inform-processor.ts';
import { confirmIdealPayments } from './ideal/confirm-payments.ts';
import type { TaskName } from './jobs/jobs.ts';
import { sendQueuedMail } from './mail/outbox.ts';
import { recheckDueTopups } from './topups/check-topup.ts';
import { returnDueTransfers } from './transfers/returns.ts';
import { deliverDueTransfers, sendDueTransfers } from './transfers/send-transfers.ts';

/** The code behind each background task. */
export const tasks: Record<TaskName, (bank: Bank) => Promise<void>> = {
  'send-transfers': sendDueTransfers,
  'deliver-transfers': deliverDueTransfers,
  'return-transfers': returnDueTransfers,
  'recheck-topups': recheckDueTopups,
  'confirm-ideal-payments': confirmIdealPayments,
  'inform-card-processor': informCardProcessor,
  'expire-card-holds': expireCardHolds,
  'list-old-debts': listOldDebts,
  'send-mail': sendQueuedMail,
  'forget-expired-sign-ins': forgetExpiredSignIns,
};

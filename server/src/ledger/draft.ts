import type { Day, Receipt, Transaction } from '@pots/contract';
import type { TaskName } from '../jobs/jobs.ts';
import type { Account, LivePot, Owned } from './account.ts';
import type { Command, Hold } from './commands.ts';
import { decide } from './decide.ts';
import { refuse, type Booking, type Context, type Decision, type Refused } from './decision.ts';
import type { Entry, Posting } from './entry.ts';
import { refusalOfRepeat, type KeyResult, type Once } from './once.ts';

export type Outcome = { ok: true; receipt: Receipt } | Refused;

interface PendingPayment {
  id: string;
  potId: string;
  task: TaskName;
  dueAt: string;
}

interface EntryRow {
  id: string;
  transactionId: string;
  kind: string;
  createdAt: string;
}

/** A batch in memory: it runs commands one after another, and collects what must be written. */
export class Draft {
  readonly transactions = new Map<string, Owned<Transaction>>();
  readonly newPendingPayments = new Map<string, Owned<PendingPayment>>();
  readonly endedPendingPayments: string[] = [];
  readonly entries: Owned<EntryRow>[] = [];
  readonly postings: Owned<Posting & { entryId: string; day: Day }>[] = [];
  readonly keyResults: Owned<KeyResult>[] = [];
  readonly changedPots = new Set<LivePot>();
  readonly changedAccounts = new Set<Account>();
  readonly tasks = new Set<TaskName>();

  readonly #context: Context;

  constructor(context: Context) {
    this.#context = context;
  }

  /** Changes `account` as well, so that the next command sees what this one did. */
  run(account: Account, command: Command): Outcome {
    const once = 'once' in command ? command.once : undefined;

    const repeated = once && repeatEarlierOutcome(account, once);
    if (repeated) return repeated;

    const decision = decide(account, command, this.#context);
    if (once) this.#remember(account, once, decision);
    if (!decision.ok) return decision;

    if (decision.entries.length > 0) this.#book(account, command, decision);
    return receiptFor(account, decision.transactions[0]);
  }

  #remember(account: Account, once: Once, decision: Decision): void {
    const result = {
      ...once,
      accountId: account.id,
      transactionId: decision.ok ? decision.transactions[0].id : null,
      refusalCode: decision.ok ? null : decision.code,
    };

    account.keyResults.push(result);
    this.keyResults.push(result);
  }

  #book(account: Account, command: Command, { transactions, entries, spending }: Booking): void {
    for (const transaction of transactions) this.#save(account, transaction);
    for (const entry of entries) this.#post(account, entry, command.kind, transactions[0].id);

    this.changedAccounts.add(Object.assign(account, spending));
    if (command.kind === 'hold') this.#followUp(account, transactions[0], command);
  }

  #followUp(account: Account, { id, potId }: Transaction, { task }: Hold): void {
    this.newPendingPayments.set(id, {
      id,
      accountId: account.id,
      potId,
      task,
      dueAt: this.#context.now,
    });
    this.tasks.add(task);
  }

  #save(account: Account, transaction: Transaction): void {
    const { id, state } = transaction;

    if (account.transactions.get(id)?.state === 'pending' && state !== 'pending') {
      this.newPendingPayments.delete(id);
      this.endedPendingPayments.push(id);
    }

    account.transactions.set(id, transaction);
    this.transactions.set(id, { ...transaction, accountId: account.id });
  }

  #post(account: Account, entry: Entry, kind: string, transactionId: string): void {
    const { now, today, newId } = this.#context;
    const entryId = newId();

    this.entries.push({ id: entryId, accountId: account.id, transactionId, kind, createdAt: now });

    for (const { book, potId, amountCents } of entry) {
      this.postings.push({ entryId, accountId: account.id, book, potId, amountCents, day: today });
      if (potId === null) continue;

      const pot = account.pots.get(potId);
      if (!pot) throw new Error(`Pot ${potId} is not a live pot of account ${account.id}`);

      pot.balanceCents += amountCents;
      this.changedPots.add(pot);
    }
  }
}

function repeatEarlierOutcome(account: Account, once: Once): Outcome | undefined {
  const earlier = account.keyResults.find(
    ({ key, origin }) => key === once.key && origin === once.origin,
  );
  if (!earlier) return undefined;

  const refusalCode = refusalOfRepeat(earlier, once);
  if (refusalCode) return refuse(refusalCode);

  const transaction = earlier.transactionId && account.transactions.get(earlier.transactionId);
  if (!transaction) throw new Error(`Key ${once.key} has neither a refusal nor a transaction`);

  return receiptFor(account, transaction);
}

function receiptFor(account: Account, transaction: Transaction): Outcome {
  const balances = [transaction.potId, transaction.otherPotId].flatMap((potId) => {
    const pot = potId && account.pots.get(potId);
    return pot ? [{ potId: pot.id, balanceCents: pot.balanceCents }] : [];
  });

  return { ok: true, receipt: { transaction, balances } };
}

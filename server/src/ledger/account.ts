import type { AccountState, Day, Transaction } from '@pots/contract';
import type { KeyResult } from './once.ts';

export interface LivePot {
  id: string;
  name: string;
  isMain: boolean;
  balanceCents: number;
}

/** What counts towards the daily limit, on the last day that anything did. */
export interface Spending {
  spentDay: Day | null;
  spentCents: number;
}

/** What the rules know of an account, read under its lock. */
export interface Account extends Spending {
  id: string;
  iban: string;
  state: AccountState;
  pots: Map<string, LivePot>;
  /** Only those that the commands at hand refer to, and the same for `keyResults`. */
  transactions: Map<string, Transaction>;
  keyResults: KeyResult[];
}

/** The pot, or Main where it has been deleted or none is named. */
export function potOrMain(account: Account, potId: string | undefined): LivePot {
  const pot = (potId && account.pots.get(potId)) || account.pots.values().find((p) => p.isMain);
  if (!pot) throw new Error(`Account ${account.id} has no main pot`);

  return pot;
}

/** Every money row carries its account's id, so that the tables can be sharded by it. */
export type Owned<Row> = Row & { accountId: string };

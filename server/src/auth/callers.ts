import { Refusal } from '@pots/contract';
import DataLoader from 'dataloader';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import type { TokenSubject } from './access-tokens.ts';

/** The signed-in phone behind a request. */
export interface Caller extends TokenSubject {
  passcodeKey: string | null;
  biometricKey: string | null;
  badSignatures: number;
  /** Null until the customer is approved. */
  accountId: string | null;
}

export type AccountHolder = Caller & { accountId: string };

/** Refuses a phone that has been revoked. */
export type LoadCaller = (subject: TokenSubject) => Promise<Caller>;

export function createCallerLoader(db: Database): LoadCaller {
  // Never cached, so that revoking holds from the next request. Those that arrive together share
  // one query.
  const callers = new DataLoader((phoneIds: readonly string[]) => loadCallers(db, phoneIds), {
    cache: false,
    maxBatchSize: 200,
    batchScheduleFn: setImmediate,
  });

  return async ({ phoneId, authUid }) => {
    const caller = await callers.load(phoneId);
    if (caller?.authUid !== authUid) throw new Refusal('unauthenticated');

    return caller;
  };
}

async function loadCallers(
  db: Database,
  phoneIds: readonly string[],
): Promise<(Caller | undefined)[]> {
  const callers = await db
    .selectFrom('phones')
    .leftJoin('customers', 'customers.authUid', 'phones.authUid')
    .leftJoin('accounts', 'accounts.customerId', 'customers.id')
    .select(['phones.id as phoneId', 'phones.authUid', 'accounts.id as accountId'])
    .select(['passcodeKey', 'biometricKey', 'badSignatures'])
    .where('phones.id', '=', sql<string>`any(${phoneIds})`)
    .where('revokedAt', 'is', null)
    .execute();

  const byPhone = new Map(callers.map((caller) => [caller.phoneId, caller]));

  return phoneIds.map((phoneId) => byPhone.get(phoneId));
}

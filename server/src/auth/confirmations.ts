import { verify } from 'node:crypto';
import { promisify } from 'node:util';
import { limits, Refusal } from '@pots/contract';
import { sql } from 'kysely';
import type { Bank } from '../bank.ts';
import type { Caller } from './callers.ts';

// The callback form runs off the main thread.
const verifyInThreadPool = promisify(verify);

/** Passes only a request that this phone's passcode or biometrics signed. */
export async function checkConfirmation(
  bank: Bank,
  caller: Caller,
  request: string,
  signature: string | undefined,
): Promise<void> {
  if (!signature) throw new Refusal('bad_signature');

  if (!(await isSignedBy(caller, request, signature))) {
    await countBadSignature(bank, caller);
    throw new Refusal('bad_signature');
  }

  if (caller.badSignatures > 0) {
    await bank.db
      .updateTable('phones')
      .set({ badSignatures: 0 })
      .where('id', '=', caller.phoneId)
      .execute();
  }
}

async function isSignedBy(caller: Caller, request: string, signature: string): Promise<boolean> {
  const message = Buffer.from(request);
  const signatureBytes = Buffer.from(signature, 'hex');

  for (const publicKey of [caller.passcodeKey, caller.biometricKey]) {
    if (!publicKey) continue;

    const x = Buffer.from(publicKey, 'hex').toString('base64url');
    const key = { format: 'jwk', key: { kty: 'OKP', crv: 'Ed25519', x } } as const;
    if (await verifyInThreadPool(null, message, key, signatureBytes)) return true;
  }

  return false;
}

async function countBadSignature({ db, clock }: Bank, { phoneId }: Caller): Promise<void> {
  const isLastTry = sql`bad_signatures + 1 >= ${limits.passcodeTries}`;

  await db
    .updateTable('phones')
    .set((column) => ({
      badSignatures: column('badSignatures', '+', 1),
      revokedAt: sql`case when ${isLastTry} then ${clock.now()}::timestamptz end`,
    }))
    .where('id', '=', phoneId)
    .where('revokedAt', 'is', null)
    .execute();
}

import { Refusal } from '@pots/contract';
import type { Bank } from '../bank.ts';
import type { Handler } from '../http/handler.ts';
import { changeOnce } from '../ledger/claim-key.ts';
import { oncePerRequest, type Once } from '../ledger/once.ts';
import type { AccountHolder } from './callers.ts';
import { withPhoneOf } from './phones.ts';

/** Takes the refresh token too, so that a leaked access token cannot give itself a passcode. */
export const setPasscodeKey: Handler<'setPasscodeKey'> = (
  bank,
  { publicKey, refreshToken },
  caller,
) =>
  withPhoneOf(bank, refreshToken, async (transaction, phone) => {
    if (phone.id !== caller.phoneId) throw new Refusal('refresh_refused');
    if (phone.passcodeKey && phone.passcodeKey !== publicKey) {
      throw new Refusal('passcode_already_set');
    }

    await transaction
      .updateTable('phones')
      .set({ passcodeKey: publicKey })
      .where('id', '=', phone.id)
      .execute();

    return {};
  });

export const changePasscodeKey: Handler<'changePasscodeKey'> = (bank, input, caller) =>
  changeKeys(bank, caller, oncePerRequest('changePasscodeKey', input), {
    passcodeKey: input.publicKey,
  });

export const setBiometricKey: Handler<'setBiometricKey'> = (bank, input, caller) =>
  changeKeys(bank, caller, oncePerRequest('setBiometricKey', input), {
    biometricKey: input.publicKey,
  });

export const removeBiometricKey: Handler<'removeBiometricKey'> = async (
  { db },
  _input,
  { phoneId },
) => {
  await db.updateTable('phones').set({ biometricKey: null }).where('id', '=', phoneId).execute();

  return {};
};

async function changeKeys(
  { db }: Bank,
  { accountId, phoneId }: AccountHolder,
  once: Once,
  keys: { passcodeKey?: string; biometricKey?: string },
): Promise<Record<string, never>> {
  await changeOnce(db, accountId, once, (transaction) =>
    transaction.updateTable('phones').set(keys).where('id', '=', phoneId).execute(),
  );

  return {};
}

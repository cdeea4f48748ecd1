import { Refusal } from '@pots/contract';
import type { Handler } from '../http/handler.ts';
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

export const setBiometricKey: Handler<'setBiometricKey'> = async (
  { db },
  { publicKey },
  caller,
) => {
  await db
    .updateTable('phones')
    .set({ biometricKey: publicKey })
    .where('id', '=', caller.phoneId)
    .execute();

  return {};
};

import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import {
  derivePasscodeKey,
  limits,
  publicKeyOf,
  randomSecret,
  type SigningKey,
} from '@pots/contract';
import type { BiometricKind } from '../../device/device.ts';
import { tokensOf, type Session } from '../../session/session.ts';

function verifierOf(key: SigningKey): string {
  return bytesToHex(sha256(hexToBytes(key)));
}

/** Tells the server the public half of the passcode's key. The passcode itself goes nowhere. */
export async function registerPasscode(
  { vault, api }: Session,
  passcode: string,
): Promise<SigningKey> {
  // Saved first, so that trying again after a lost reply sends the same key.
  const passcodeSecret = vault.store.getState().passcodeSecret ?? randomSecret();
  await vault.save({ passcodeSecret });

  const key = derivePasscodeKey(passcodeSecret, passcode);
  await api.setPasscodeKey({
    publicKey: publicKeyOf(key),
    refreshToken: tokensOf(vault).refreshToken,
  });

  return key;
}

/** From here on the app is locked with this passcode. */
export function startUsingPasscode({ vault }: Session, key: SigningKey): Promise<void> {
  return vault.save({ passcodeVerifier: verifierOf(key) });
}

/** Returns the signing key for the right passcode. The last wrong try ends the session. */
export async function tryPasscode(
  { vault, end }: Session,
  passcode: string,
): Promise<SigningKey | undefined> {
  const { passcodeSecret, passcodeVerifier, wrongPasscodes } = vault.store.getState();

  // Counted before it is checked, so that killing the app in between gains nothing.
  const tries = wrongPasscodes + 1;
  await vault.save({ wrongPasscodes: tries });

  const key = passcodeSecret && derivePasscodeKey(passcodeSecret, passcode);
  if (key && verifierOf(key) === passcodeVerifier && tries <= limits.passcodeTries) {
    await vault.save({ wrongPasscodes: 0 });
    return key;
  }

  if (tries >= limits.passcodeTries) end('tooManyTries');
  return undefined;
}

/** Makes a second key that the sensor guards, and has the passcode's key vouch for it. */
export async function enableBiometrics(
  { device, api, vault }: Session,
  passcodeKey: SigningKey,
  { kind, prompt }: { kind: BiometricKind; prompt: string },
): Promise<void> {
  const biometricKey = randomSecret();

  await device.biometrics.save(biometricKey, prompt);
  await api.setBiometricKey({ publicKey: publicKeyOf(biometricKey) }, passcodeKey);
  await vault.save({ biometrics: kind });
}

/** Undefined where the prompt was dismissed; null where the phone has voided the key. */
export async function readBiometricKey(
  { device, vault }: Session,
  prompt: string,
): Promise<SigningKey | null | undefined> {
  const key = await device.biometrics.read(prompt).catch(() => undefined);
  if (key === null) await vault.save({ biometrics: null });

  return key;
}

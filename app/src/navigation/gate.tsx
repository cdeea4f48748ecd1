import { useState, type ReactNode } from 'react';
import { useSecrets } from '../session/use-session.ts';
import { Account } from './account.tsx';
import { SettingUp } from './setting-up.tsx';
import { SignedOut } from './signed-out.tsx';

/** What the keychain holds decides which part of the app shows. */
export function Gate(): ReactNode {
  const isSignedIn = useSecrets(({ tokens }) => tokens !== null);
  const hasPasscode = useSecrets(({ passcodeVerifier }) => passcodeVerifier !== null);
  const [hadPasscodeAtStart] = useState(hasPasscode);

  if (!isSignedIn) return <SignedOut />;
  if (!hasPasscode) return <SettingUp />;

  return <Account startsLocked={hadPasscodeAtStart} />;
}

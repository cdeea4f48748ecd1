import { limits, type SigningKey } from '@pots/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BiometricKind } from '../../device/device.ts';
import { useSession } from '../../session/use-session.ts';
import { Button } from '../../ui/button.tsx';
import { Headline } from '../../ui/message.tsx';
import { NewDigitsPad } from '../../ui/new-digits-pad.tsx';
import { ErrorNotice } from '../../ui/notice.tsx';
import { Screen } from '../../ui/screen.tsx';
import { LogOutButton } from '../auth/log-out-button.tsx';
import { enableBiometrics, registerPasscode, startUsingPasscode } from './passcode.ts';

interface Offer {
  kind: BiometricKind;
  passcodeKey: SigningKey;
}

export function SetPasscodeScreen(): ReactNode {
  const { t } = useTranslation('passcode');
  const session = useSession();
  const [offer, setOffer] = useState<Offer>();
  const [error, setError] = useState<unknown>();

  async function setPasscode(passcode: string): Promise<void> {
    const passcodeKey = await registerPasscode(session, passcode);
    const kind = await session.device.biometrics.kind();

    if (kind) setOffer({ kind, passcodeKey });
    else await startUsingPasscode(session, passcodeKey);
  }

  if (offer) return <BiometricsOffer {...offer} />;

  return (
    <Screen footer={<LogOutButton />}>
      <ErrorNotice error={error} />
      <NewDigitsPad
        length={limits.passcodeDigits}
        texts={t('pad', { returnObjects: true })}
        onChosen={(passcode) => setPasscode(passcode).catch(setError)}
      />
    </Screen>
  );
}

function BiometricsOffer({ kind, passcodeKey }: Offer): ReactNode {
  const { t } = useTranslation('passcode');
  const session = useSession();
  const finish = (): Promise<void> => startUsingPasscode(session, passcodeKey);

  const enable = useMutation({
    mutationFn: () => enableBiometrics(session, passcodeKey, { kind, prompt: t(`${kind}.use`) }),
    onSuccess: finish,
  });

  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={enable.error} />
          <Button label={t(`${kind}.use`)} onPress={enable.mutate} isBusy={enable.isPending} />
          <Button look="plain" label={t('notNow')} onPress={finish} />
        </>
      }
    >
      <Headline icon={kind} title={t(`${kind}.question`)} text={t('biometricsText')} />
    </Screen>
  );
}

import { parseCode } from '@pots/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useSecrets, useSession } from '../../session/use-session.ts';
import { Button } from '../../ui/button.tsx';
import { faultOf, Notice } from '../../ui/notice.tsx';
import { Intro, Screen, TopBar } from '../../ui/screen.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { WizardBar } from '../onboarding/wizard-bar.tsx';
import { SignInError } from './sign-in-error.tsx';

export function CodeScreen({ navigation }: ScreenProps<'Code'>): ReactNode {
  const { t } = useTranslation(['auth', 'ui', 'errors']);
  const { api, vault } = useSession();
  const { flow = 'LogIn', email = '', challengeId = '' } = useSecrets(({ signIn }) => signIn) ?? {};
  const [text, setText] = useState('');

  // Someone who went back does not want to return here after a restart.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => void vault.save({ signIn: { flow, email } })),
    [navigation, vault, flow, email],
  );

  const confirm = useMutation({
    async mutationFn(code: string) {
      await vault.save({ tokens: await api.confirmCode({ challengeId, code }), signIn: null });
    },
  });

  function type(typed: string): void {
    if (confirm.isPending) return;

    setText(typed);
    if (parseCode(typed).ok) confirm.mutate(typed);
    else confirm.reset();
  }

  const fault = confirm.error && faultOf(confirm.error);
  const error = fault && t(fault === 'no_answer' ? 'unreachable' : `errors:${fault}`);

  return (
    <Screen
      header={flow === 'Register' ? <WizardBar step={1} /> : <TopBar title={t('logIn')} />}
      footer={
        <Button
          label={t('ui:continue')}
          onPress={() => confirm.mutate(text)}
          isDisabled={!parseCode(text).ok}
          isBusy={confirm.isPending}
        />
      }
    >
      <Intro title={t('code.title')} text={t('code.text', { email: email.trim() })} />
      <TextField
        kind="code"
        label={t('code.label')}
        autoFocus
        autoComplete="one-time-code"
        value={text}
        onChangeText={type}
        error={error ?? undefined}
      />
      <Resend challengeId={challengeId} onResent={() => type('')} />
    </Screen>
  );
}

function Resend({
  challengeId,
  onResent,
}: {
  challengeId: string;
  onResent: () => void;
}): ReactNode {
  const { t } = useTranslation('auth');
  const { api } = useSession();
  const resend = useMutation({
    mutationFn: () => api.resendCode({ challengeId }),
    onSuccess: onResent,
  });

  return (
    <>
      <Button
        look="plain"
        label={t('code.resend')}
        onPress={resend.mutate}
        isBusy={resend.isPending}
      />
      {resend.isSuccess && <Notice tone="accent" icon="check" title={t('code.resent')} />}
      {faultOf(resend.error) === 'code_expired' ? (
        <Notice title={t('code.startAgain')} />
      ) : (
        <SignInError error={resend.error} />
      )}
    </>
  );
}

import { yupResolver } from '@hookform/resolvers/yup';
import { parseEmail, parsePassword } from '@pots/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, type InferType } from 'yup';
import { useFormat } from '../../i18n/format.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useSession } from '../../session/use-session.ts';
import { Button } from '../../ui/button.tsx';
import { FormField, ruled, useOnFormChange } from '../../ui/form.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Intro, Screen, TopBar } from '../../ui/screen.tsx';
import { WizardBar } from '../onboarding/wizard-bar.tsx';
import { SignInError } from './sign-in-error.tsx';

const schema = object({ email: ruled(parseEmail), password: ruled(parsePassword) });

/** E-mail address and password: the wizard's first step, and also Log in. */
export function CredentialsScreen({
  navigation,
  route: { name: flow },
}: ScreenProps<'Register' | 'LogIn'>): ReactNode {
  const { t } = useTranslation(['auth', 'ui']);
  const { api, vault, lastEnding } = useSession();
  const { language } = useFormat();
  const isNew = flow === 'Register';

  const form = useForm({
    mode: 'all',
    resolver: yupResolver(schema),
    defaultValues: { email: vault.store.getState().signIn?.email ?? '', password: '' },
  });
  useOnFormChange(form, ({ email }) => void vault.save({ signIn: { flow, email } }));

  const askForCode = useMutation({
    async mutationFn({ email, password }: InferType<typeof schema>) {
      const challenge = await (isNew ? api.register : api.logIn)({ email, password, language });
      await vault.save({ signIn: { flow, email, ...challenge } });
    },
    onSuccess: () => navigation.navigate('Code'),
  });
  const submit = form.handleSubmit((values) => askForCode.isPending || askForCode.mutate(values));

  return (
    <Screen
      header={isNew ? <WizardBar step={1} /> : <TopBar title={t('logIn')} />}
      footer={
        <>
          <SignInError error={askForCode.error} />
          <Button
            label={t(isNew ? 'ui:continue' : 'logIn')}
            onPress={submit}
            isBusy={askForCode.isPending}
          />
        </>
      }
    >
      <Intro title={t(`${flow}.title`)} text={t(`${flow}.text`)} />
      {!isNew && lastEnding && lastEnding !== 'loggedOut' && (
        <Notice icon="lock" title={t(`ending.${lastEnding}`)} />
      )}

      <FormField
        form={form}
        name="email"
        next="password"
        label={t('email')}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        form={form}
        name="password"
        kind="password"
        label={t('password')}
        hint={isNew ? t('passwordHint') : undefined}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => void submit()}
      />
    </Screen>
  );
}

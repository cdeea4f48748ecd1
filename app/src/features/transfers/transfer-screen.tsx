import { yupResolver } from '@hookform/resolvers/yup';
import { limits, parseDescription, parseIban, parseName, type Overview } from '@pots/contract';
import { useEffect, type ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { potOrMain, useAccount, useIsOffline } from '../../api/overview.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { DiscardQuestion } from '../../ui/discard-question.tsx';
import { FormField, ruled, valueOf, type Checked } from '../../ui/form.tsx';
import { Screen, TopBar } from '../../ui/screen.tsx';
import { parseAmountWithin } from '../payments/amount-rules.ts';
import { PotChoice } from '../pots/pot-choice.tsx';

export function TransferScreen({ navigation, route }: ScreenProps<'Transfer'>): ReactNode {
  const { t } = useTranslation(['transfers', 'ui']);
  const account = useAccount();
  const isOffline = useIsOffline();

  const form = useForm({
    mode: 'all',
    defaultValues: {
      potId: route.params?.potId ?? '',
      amount: '',
      payeeName: '',
      iban: '',
      description: '',
    },
    resolver: yupResolver(
      object({
        potId: string().defined(),
        amount: ruled((text, { potId }) => parseTransferAmount(text, account, potId)),
        payeeName: ruled(parseName),
        iban: ruled((text) => parsePayeeIban(text, account)),
        description: ruled(parseDescription),
      }),
    ),
  });

  const potField = useController({ control: form.control, name: 'potId' }).field;
  const pot = potOrMain(account, potField.value);
  const amount = parseTransferAmount(
    useWatch({ control: form.control, name: 'amount' }),
    account,
    pot.id,
  );

  // Another pot, or money that arrives, changes whether the amount is too much.
  const { trigger } = form;
  useEffect(() => void trigger('amount'), [trigger, pot.balanceCents]);

  const review = form.handleSubmit((typed) =>
    navigation.navigate('ReviewTransfer', {
      potId: pot.id,
      amountCents: valueOf(amount),
      payeeName: valueOf(parseName(typed.payeeName)),
      iban: valueOf(parseIban(typed.iban)),
      description: valueOf(parseDescription(typed.description)),
    }),
  );

  return (
    <Screen
      header={<TopBar exit="close" title={t('title')} />}
      footer={
        <Button
          label={t('ui:continue')}
          onPress={review}
          isDisabled={!form.formState.isValid || isOffline}
        />
      }
    >
      <Card>
        <PotChoice
          side="from"
          pot={pot}
          amountCents={amount.ok ? amount.value : undefined}
          onChange={potField.onChange}
        />
      </Card>

      <FormField
        form={form}
        name="amount"
        next="payeeName"
        kind="amount"
        label={t('ui:amount')}
        placeholder="0"
      />
      <FormField
        form={form}
        name="payeeName"
        next="iban"
        label={t('payeeName')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormField
        form={form}
        name="iban"
        next="description"
        label={t('iban')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormField
        form={form}
        name="description"
        label={t('optionalDescription')}
        autoComplete="off"
      />

      <DiscardQuestion hasInput={form.formState.isDirty} />
    </Screen>
  );
}

function parseTransferAmount(
  text: string,
  account: Overview,
  potId: string | undefined,
): Checked<number> {
  return parseAmountWithin(text, {
    transfer_limit_exceeded: limits.transferCents,
    insufficient_funds: potOrMain(account, potId).balanceCents,
  });
}

function parsePayeeIban(text: string, account: Overview): Checked<string> {
  const iban = parseIban(text);

  return iban.ok && iban.value === account.iban ? { ok: false, reason: 'own_iban' } : iban;
}

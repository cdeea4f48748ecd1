import { yupResolver } from '@hookform/resolvers/yup';
import {
  isPotNameTaken,
  nextPotColour,
  parseAmount,
  parsePotName,
  type Input,
  type Pot,
} from '@pots/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object } from 'yup';
import { changePots, useAccount, useIsOffline } from '../../api/overview.ts';
import { useFormat } from '../../i18n/format.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useSession } from '../../session/use-session.ts';
import { Button } from '../../ui/button.tsx';
import { DiscardQuestion } from '../../ui/discard-question.tsx';
import { FormField, ruled, valueOf, type Checked } from '../../ui/form.tsx';
import { ErrorNotice } from '../../ui/notice.tsx';
import { Screen, TopBar } from '../../ui/screen.tsx';
import { Stack } from '../../ui/stack.tsx';
import { ColourChoice } from './colour-choice.tsx';
import { DeletePot } from './delete-pot.tsx';
import { PotFace } from './pot-face.tsx';

export function EditPotScreen({ navigation, route }: ScreenProps<'EditPot'>): ReactNode {
  const { t } = useTranslation('pots');
  const { typedMoney } = useFormat();
  const isOffline = useIsOffline();

  const { pots } = useAccount();
  const pot = pots.find(({ id }) => id === route.params?.potId);
  const others = pots.filter((other) => other !== pot);

  const [colour, setColour] = useState(pot?.colour ?? nextPotColour(pots));
  const form = useForm({
    mode: 'all',
    resolver: yupResolver(
      object({ name: ruled((text) => parseFreeName(text, others)), target: ruled(parseTarget) }),
    ),
    defaultValues: {
      name: pot?.name ?? '',
      target: pot?.targetCents ? typedMoney(pot.targetCents) : '',
    },
  });
  const [name, targetText] = useWatch({ control: form.control, name: ['name', 'target'] });
  const target = parseTarget(targetText);

  const save = useSavePot(route.params?.potId);
  const submit = form.handleSubmit(() =>
    save.mutate({ name, colour, targetCents: valueOf(target) }),
  );

  const isFinished = save.isSuccess || (route.params !== undefined && !pot);
  useEffect(() => {
    if (isFinished) navigation.popTo('Tabs', { screen: 'Home' });
  }, [navigation, isFinished]);

  return (
    <Screen
      header={<TopBar exit="close" title={t(route.params ? 'editPot' : 'newPot')} />}
      footer={
        <>
          <ErrorNotice error={save.error} />
          <Button
            label={t(route.params ? 'form.save' : 'form.create')}
            onPress={submit}
            isDisabled={isOffline}
            isBusy={save.isPending}
          />
        </>
      }
    >
      <View aria-hidden style={{ width: 190, alignSelf: 'center' }}>
        <PotFace
          pot={{
            name: name.trim() || t('newPot'),
            colour,
            balanceCents: pot?.balanceCents ?? 0,
            targetCents: target.ok ? target.value : null,
          }}
        />
      </View>

      {!pot?.isMain && (
        <FormField
          form={form}
          name="name"
          next="target"
          label={t('form.name')}
          autoComplete="off"
        />
      )}
      <FormField form={form} name="target" kind="amount" label={t('form.target')} />
      <ColourChoice value={colour} onChange={setColour} />

      <Stack fills />
      {pot && !pot.isMain && <DeletePot pot={pot} />}
      <DiscardQuestion hasInput={form.formState.isDirty && !isFinished} />
    </Screen>
  );
}

function parseFreeName(text: string, otherPots: Pot[]): Checked<string> {
  const name = parsePotName(text);

  return name.ok && isPotNameTaken(name.value, otherPots)
    ? { ok: false, reason: 'pot_name_taken' }
    : name;
}

function parseTarget(text: string): Checked<number | null> {
  return text.trim() === '' ? { ok: true, value: null } : parseAmount(text);
}

function useSavePot(potId: string | undefined): UseMutationResult<Pot, Error, Input<'createPot'>> {
  const { api, queryClient } = useSession();

  return useMutation({
    mutationFn: (settings) =>
      potId ? api.updatePot({ potId, ...settings }) : api.createPot(settings),
    onSuccess: (saved) =>
      changePots(queryClient, (pots) =>
        [...pots.filter(({ id }) => id !== saved.id), saved].sort(
          (a, b) => a.sortOrder - b.sortOrder,
        ),
      ),
  });
}

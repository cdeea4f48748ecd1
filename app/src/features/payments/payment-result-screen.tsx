import type { Transaction } from '@pots/contract';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { markAnswered, useResolution } from '../../api/money-actions.ts';
import { useTransaction } from '../../api/transactions.ts';
import { useFormat } from '../../i18n/format.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useSession } from '../../session/use-session.ts';
import type { Unanswered } from '../../session/vault.ts';
import { Button } from '../../ui/button.tsx';
import { Headline, type MessageProps } from '../../ui/message.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { useSetback } from '../activity/wording.ts';

export function PaymentResultScreen({
  navigation,
  route: { params: sent },
}: ScreenProps<'PaymentResult'>): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen footer={<Button label={t('done')} onPress={() => navigation.goBack()} />}>
      {'transaction' in sent ? (
        <KnownResult sent={sent.transaction} />
      ) : (
        <UnknownResult unanswered={sent.unanswered} />
      )}
    </Screen>
  );
}

function KnownResult({ sent }: { sent: Transaction }): ReactNode {
  const { t } = useTranslation('payments');
  const { device } = useSession();
  const transaction = useTransaction(sent.id).data ?? sent;
  const setback = useSetback(transaction);

  const { state, type, potName: pot, counterpartyName, otherPotName } = transaction;
  const payment = {
    amountCents: -transaction.amountCents,
    recipient: counterpartyName ?? otherPotName ?? '',
  };

  useEffect(() => {
    if (state !== 'pending') device.buzz(state === 'booked' ? 'success' : 'error');
  }, [device, state]);

  if (setback)
    return (
      <Result
        {...payment}
        icon="returned"
        tone="danger"
        title={t('failed')}
        text={`${setback.title}. ${setback.text}`}
      />
    );
  if (state === 'pending')
    return (
      <Result
        {...payment}
        icon="waiting"
        tone="warning"
        title={t('pending.title')}
        text={t('pending.text', { pot })}
      />
    );
  if (type === 'internal') return <Result {...payment} icon="check" title={t('moved')} />;

  return (
    <Result {...payment} icon="check" title={t('booked.title')} text={t('booked.text', { pot })} />
  );
}

/** An unknown outcome is never shown as failed. */
function UnknownResult({ unanswered }: { unanswered: Unanswered }): ReactNode {
  const { t } = useTranslation(['payments', 'errors']);
  const { vault } = useSession();
  const resolution = useResolution(unanswered).data;

  useEffect(() => {
    if (resolution) void markAnswered(vault, unanswered);
  }, [vault, unanswered, resolution]);

  if (!resolution)
    return (
      <Result
        {...unanswered}
        icon="offline"
        tone="warning"
        title={t('unknown.title')}
        text={t('unknown.text')}
      />
    );
  if (resolution.outcome === 'done') return <KnownResult sent={resolution.transaction} />;

  const cause = resolution.outcome === 'refused' ? `${t(`errors:${resolution.code}`)}. ` : '';

  return (
    <Result
      {...unanswered}
      icon="returned"
      tone="danger"
      title={t('notSent')}
      text={cause + t('nothingLeft')}
    />
  );
}

function Result({
  amountCents,
  recipient,
  icon,
  tone,
  title,
  text,
}: MessageProps & Omit<Unanswered, 'idempotencyKey'>): ReactNode {
  const { t } = useTranslation('payments');
  const { money } = useFormat();

  return (
    <Headline icon={icon} tone={tone} title={title}>
      <Text variant="heading" isCentred>
        {t('amountTo', { amount: money(amountCents), name: recipient })}
      </Text>
      <Text colour="muted" isCentred>
        {text}
      </Text>
    </Headline>
  );
}

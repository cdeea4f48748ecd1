import { useIsFocused } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { markAnswered, useResolution } from '../../api/money-actions.ts';
import { useFormat } from '../../i18n/format.ts';
import { useSecrets, useSession } from '../../session/use-session.ts';
import type { Unanswered } from '../../session/vault.ts';
import { Notice } from '../../ui/notice.tsx';

/** Finds out and tells what came of payments whose answer the customer never saw. */
export function UnansweredNotices(): ReactNode {
  const all = useSecrets(({ unanswered }) => unanswered);
  const isFocused = useIsFocused();

  // Resolving a key would void a request that is only now on its way.
  const isSending = useIsMutating() > 0;
  if (isSending || !isFocused) return null;

  return all.map((unanswered) => (
    <UnansweredNotice key={unanswered.idempotencyKey} unanswered={unanswered} />
  ));
}

function UnansweredNotice({ unanswered }: { unanswered: Unanswered }): ReactNode {
  const { t } = useTranslation('payments');
  const { money } = useFormat();
  const { vault } = useSession();
  const resolution = useResolution(unanswered).data;

  const payment = t('amountTo', {
    amount: money(unanswered.amountCents),
    name: unanswered.recipient,
  });
  const dismiss = { label: t('understood'), onPress: () => markAnswered(vault, unanswered) };

  if (!resolution) return <Notice icon="waiting" title={t('unknown.title')} text={payment} />;

  if (resolution.outcome === 'done' && !resolution.transaction.failureReason) {
    return (
      <Notice tone="accent" icon="pay" title={t('wentThrough')} text={payment} action={dismiss} />
    );
  }

  return (
    <Notice
      icon="returned"
      title={t('notSent')}
      text={`${payment}. ${t('nothingLeft')}`}
      action={dismiss}
    />
  );
}

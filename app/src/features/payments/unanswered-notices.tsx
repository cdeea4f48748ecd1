import { useIsFocused } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { markAnswered } from '../../api/money-actions.ts';
import { useSecrets, useSession } from '../../session/use-session.ts';
import type { Unanswered } from '../../session/vault.ts';
import { Notice } from '../../ui/notice.tsx';
import { useResult } from './use-result.ts';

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
  const { vault } = useSession();
  const { message, summary, isKnown } = useResult({ unanswered });

  return (
    <Notice
      {...message}
      text={`${summary}. ${message.text ?? ''}`}
      action={
        isKnown
          ? { label: t('understood'), onPress: () => markAnswered(vault, unanswered) }
          : undefined
      }
    />
  );
}

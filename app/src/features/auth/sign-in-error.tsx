import { NoAnswer } from '@pots/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice, Notice } from '../../ui/notice.tsx';

export function SignInError({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation('auth');

  if (error instanceof NoAnswer) return <Notice tone="danger" title={t('unreachable')} />;

  return <ErrorNotice error={error} />;
}

import { formatIban, type SigningKey } from '@pots/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sendOnce } from '../../api/money-actions.ts';
import { potOrMain, useAccount } from '../../api/overview.ts';
import { useFormat } from '../../i18n/format.ts';
import { endFlowWith } from '../../navigation/end-flow.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useSession } from '../../session/use-session.ts';
import { Card, Fact } from '../../ui/card.tsx';
import { ErrorNotice } from '../../ui/notice.tsx';
import { Screen, TopBar } from '../../ui/screen.tsx';
import { ConfirmButton } from '../passcode/confirm-button.tsx';
import { PaymentSummary } from '../payments/payment-summary.tsx';
import { useSend } from '../payments/use-send.ts';

export function ReviewTransferScreen({
  navigation,
  route: { params: transfer },
}: ScreenProps<'ReviewTransfer'>): ReactNode {
  const { t } = useTranslation(['transfers', 'payments']);
  const { money } = useFormat();
  const session = useSession();
  const { amountCents, payeeName, iban, description } = transfer;
  const pot = potOrMain(useAccount(), transfer.potId);

  const { send, isBusy, refusal } = useSend(
    (key: SigningKey) =>
      sendOnce(session, { amountCents, recipient: payeeName }, (idempotencyKey) =>
        session.api.transfer({ ...transfer, idempotencyKey }, key),
      ),
    (sent) => navigation.dispatch(endFlowWith('PaymentResult', sent)),
  );

  return (
    <Screen
      header={<TopBar title={t('review')} />}
      footer={
        <>
          <ErrorNotice error={refusal} text={t('payments:nothingLeft')} />
          <ConfirmButton
            label={t('payments:pay', { amount: money(amountCents) })}
            onConfirmed={send}
            isBusy={isBusy}
          />
        </>
      }
    >
      <PaymentSummary
        face={{ initialsOf: payeeName }}
        cents={amountCents}
        caption={t('payments:to', { name: payeeName })}
      />

      <Card>
        <Fact name={t('iban')} value={formatIban(iban)} />
        <Fact name={t('from')} value={pot.name} />
        <Fact name={t('leftInPot')} value={money(Math.max(0, pot.balanceCents - amountCents))} />
        {description ? <Fact name={t('description')} value={description} /> : null}
      </Card>
    </Screen>
  );
}

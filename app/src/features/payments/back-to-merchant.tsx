import type { IdealRequest } from '@pots/contract';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../session/use-session.ts';
import { Button } from '../../ui/button.tsx';

/** Returns the customer to the shop when it is time, or sooner if they ask. */
export function BackToMerchant({
  merchant: { merchantName, returnUrl },
  isTime,
}: {
  merchant: IdealRequest;
  isTime: boolean;
}): ReactNode {
  const { t } = useTranslation('payments');
  const { device } = useSession();

  useEffect(() => {
    if (isTime && returnUrl) device.openWebsite(returnUrl);
  }, [device, isTime, returnUrl]);

  if (!returnUrl) return null;

  return (
    <Button
      look="soft"
      label={t('backTo', { name: merchantName })}
      onPress={() => device.openWebsite(returnUrl)}
    />
  );
}

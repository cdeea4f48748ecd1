import { parseIdealLink } from '@pots/contract';
import { useNavigation } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import type { Device } from '../../device/device.ts';
import { openInPlaceOf } from '../../navigation/end-flow.ts';
import { IsCoveredContext } from '../../ui/cover.ts';

const WaitingLinkContext = createContext<{ requestId: string; forget: () => void } | undefined>(
  undefined,
);

/** Keeps the payment link that opened the app, for as long as logging in and unlocking take. */
export function PaymentLinks({
  device,
  children,
}: PropsWithChildren<{ device: Device }>): ReactNode {
  const [requestId, setRequestId] = useState<string>();

  useEffect(
    () =>
      device.onLink((url) => {
        const link = parseIdealLink(url);
        if (link.ok) setRequestId(link.value);
      }),
    [device],
  );

  const waiting = useMemo(
    () => (requestId ? { requestId, forget: () => setRequestId(undefined) } : undefined),
    [requestId],
  );

  return <WaitingLinkContext value={waiting}>{children}</WaitingLinkContext>;
}

export function useOpenPaymentLinks(): void {
  const navigation = useNavigation();
  const waiting = use(WaitingLinkContext);
  const isLocked = use(IsCoveredContext);
  const isSending = useIsMutating() > 0;

  useEffect(() => {
    if (!waiting || isLocked || isSending) return;

    waiting.forget();
    // An earlier request left underneath would invite paying for the same order twice.
    navigation.dispatch(
      openInPlaceOf(['Scan', 'IdealPayment', 'PaymentResult'], 'IdealPayment', {
        requestId: waiting.requestId,
      }),
    );
  }, [navigation, waiting, isLocked, isSending]);
}

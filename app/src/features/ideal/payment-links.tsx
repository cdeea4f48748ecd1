import { parseIdealLink } from '@pots/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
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
import { IsCoveredContext } from '../../ui/sheet.tsx';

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

  useEffect(() => {
    if (!waiting || isLocked) return;

    waiting.forget();
    navigation.dispatch(StackActions.push('IdealPayment', { requestId: waiting.requestId }));
  }, [navigation, waiting, isLocked]);
}

import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { Sent } from '../../api/money-actions.ts';

interface Sending<Variables> {
  send: (variables: Variables) => void;
  isBusy: boolean;
  refusal: Error | null;
}

/** Keeps a screen open while its money is on the way, so that nobody misses the answer. */
export function useSend<Variables>(
  send: (variables: Variables) => Promise<Sent>,
  onSent: (sent: Sent) => void,
): Sending<Variables> {
  const { mutate, data: sent, error, isPending, isSuccess } = useMutation({ mutationFn: send });
  const moveOn = useEffectEvent(onSent);

  usePreventRemove(isPending, () => {});
  useEffect(() => {
    if (sent) moveOn(sent);
  }, [sent]);

  return { send: mutate, isBusy: isPending || isSuccess, refusal: error };
}

import type { Card, Client } from '@pots/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useSession } from '../session/use-session.ts';
import { changeOverview, refreshOverview } from './overview.ts';

/** For a request that answers with the card as it now is. */
export function useCardChange<Variables = void>(
  change: (api: Client, variables: Variables) => Promise<Card>,
): UseMutationResult<Card, Error, Variables> {
  const { api, queryClient } = useSession();

  return useMutation({
    mutationFn: (variables: Variables) => change(api, variables),
    onSuccess: (card) => changeOverview(queryClient, () => ({ card })),
    // A refusal can have blocked the card, and a lost reply can hide a change.
    onError: () => void refreshOverview(queryClient),
  });
}

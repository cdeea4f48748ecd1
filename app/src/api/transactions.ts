import type { Decline, Input, Output, Transaction } from '@pots/contract';
import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSession } from '../session/use-session.ts';

const TRANSACTIONS = 'transactions';
const PENDING_POLL_MS = 1000;
const RETRY_MS = 3000;

export type TransactionFilter = Pick<Input<'listTransactions'>, 'potId' | 'type'>;

export type Happening = Transaction | Decline;

function newestFirst(a: Happening, b: Happening): number {
  return Date.parse(b.createdAt) - Date.parse(a.createdAt);
}

function joinPages({ pages }: { pages: Output<'listTransactions'>[] }): Happening[] {
  return pages.flatMap(({ transactions, declines }) =>
    [...declines, ...transactions].sort(newestFirst),
  );
}

export function useTransactions(filter: TransactionFilter): UseInfiniteQueryResult<Happening[]> {
  const { api } = useSession();

  return useInfiniteQuery({
    queryKey: [TRANSACTIONS, 'list', filter],
    queryFn: ({ pageParam }) => api.listTransactions({ ...filter, cursor: pageParam ?? undefined }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages,
    // Until the account's revision changes.
    staleTime: Infinity,
    refetchInterval: ({ state }) => state.error !== null && RETRY_MS,
  });
}

/** A filtered list that cannot be loaded is made up from the whole list, which is always kept fresh. */
export function useBestKnown(
  { data: own, isSuccess }: UseInfiniteQueryResult<Happening[]>,
  { potId, type }: TransactionFilter,
): Happening[] {
  const all = useTransactions({}).data;

  return useMemo(() => {
    if (isSuccess) return own;

    const matching = (all ?? []).filter(
      (one) =>
        (!potId || one.potId === potId) && (!type || type === ('type' in one ? one.type : 'card')),
    );
    const byId = new Map([...(own ?? []), ...matching].map((one) => [one.id, one]));

    return [...byId.values()].sort(newestFirst);
  }, [all, own, isSuccess, potId, type]);
}

export function useTransaction(transactionId: string | undefined): UseQueryResult<Transaction> {
  const { api } = useSession();

  return useQuery({
    queryKey: [TRANSACTIONS, transactionId],
    queryFn: transactionId ? () => api.getTransaction({ transactionId }) : skipToken,
    refetchInterval: ({ state }) => state.data?.state === 'pending' && PENDING_POLL_MS,
  });
}

/** So that its own screen opens without loading. */
export function rememberTransaction(queryClient: QueryClient, transaction: Transaction): void {
  queryClient.setQueryData([TRANSACTIONS, transaction.id], transaction);
}

export async function refreshTransactions(queryClient: QueryClient): Promise<void> {
  // A first load that is under way would otherwise count as the reload.
  await queryClient.cancelQueries({ queryKey: [TRANSACTIONS] });

  // A list reloads every page that it holds, and one that is out of sight needs only its first.
  queryClient.setQueriesData<InfiniteData<unknown>>(
    { queryKey: [TRANSACTIONS, 'list'], type: 'inactive' },
    (list) => list && { pages: list.pages.slice(0, 1), pageParams: list.pageParams.slice(0, 1) },
  );

  await queryClient.invalidateQueries({ queryKey: [TRANSACTIONS] });
}

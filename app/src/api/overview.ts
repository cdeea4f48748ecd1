import { NoAnswer, type Overview, type Pot, type Receipt } from '@pots/contract';
import {
  onlineManager,
  useQuery,
  type QueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, use, useEffect, useRef, useSyncExternalStore } from 'react';
import { useSession } from '../session/use-session.ts';
import { refreshTransactions, rememberTransaction } from './transactions.ts';

const OVERVIEW = ['overview'];
const HEARTBEAT_MS = 3000;

function useOverviewQuery(options: Partial<UseQueryOptions<Overview>>): UseQueryResult<Overview> {
  const { api } = useSession();

  return useQuery({ queryKey: OVERVIEW, queryFn: () => api.overview(), ...options });
}

/** Polls one small request, and reloads transactions only when that says they have changed. */
export function useLiveOverview(): UseQueryResult<Overview> {
  const { queryClient } = useSession();
  const overview = useOverviewQuery({ refetchInterval: HEARTBEAT_MS });
  const revision = overview.data?.revision;
  const lastRevision = useRef(revision);

  useEffect(() => {
    if (lastRevision.current !== revision) refreshTransactions(queryClient);
    lastRevision.current = revision;
  }, [queryClient, revision]);

  return overview;
}

export const AccountContext = createContext<Overview | undefined>(undefined);

export function useAccount(): Overview {
  const account = use(AccountContext);
  if (!account) throw new Error('There is no LiveAccount above this component');

  return account;
}

/** The pot; or Main, where none is named or it has been deleted. */
export function potOrMain({ pots }: Overview, potId: string | undefined): Pot {
  const pot = pots.find(({ id }) => id === potId) ?? pots.find(({ isMain }) => isMain);
  if (!pot) throw new Error('The account has no main pot');

  return pot;
}

const subscribeToNetwork = (onChange: () => void): (() => void) =>
  onlineManager.subscribe(onChange);

/** A server that does not answer counts as being offline. */
export function useIsOffline(): boolean {
  const hasNetwork = useSyncExternalStore(subscribeToNetwork, () => onlineManager.isOnline());
  const { error } = useOverviewQuery({ enabled: false });

  return !hasNetwork || error instanceof NoAnswer;
}

export function refreshOverview(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: OVERVIEW });
}

/** Shows what the server just answered at once, ahead of the reload that confirms it. */
export function changeOverview(
  queryClient: QueryClient,
  change: (overview: Overview) => Partial<Overview>,
): void {
  queryClient.setQueryData<Overview>(
    OVERVIEW,
    (overview) => overview && { ...overview, ...change(overview) },
  );

  void refreshOverview(queryClient);
}

export function changePots(queryClient: QueryClient, change: (pots: Pot[]) => Pot[]): void {
  changeOverview(queryClient, (overview) => {
    const pots = change(overview.pots);

    return { pots, totalCents: pots.reduce((total, pot) => total + pot.balanceCents, 0) };
  });
}

export function applyReceipt(queryClient: QueryClient, { transaction, balances }: Receipt): void {
  const newBalances = new Map(balances.map(({ potId, balanceCents }) => [potId, balanceCents]));

  rememberTransaction(queryClient, transaction);
  changePots(queryClient, (pots) =>
    pots.map((pot) => ({ ...pot, balanceCents: newBalances.get(pot.id) ?? pot.balanceCents })),
  );
}

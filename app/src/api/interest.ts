import type { Day, Interest, InterestMonth } from '@pots/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '../session/use-session.ts';

export function useInterest(): UseQueryResult<Interest> {
  const { api } = useSession();

  return useQuery({ queryKey: ['interest'], queryFn: () => api.interest() });
}

export function useInterestMonth(month: Day): UseQueryResult<InterestMonth> {
  const { api } = useSession();

  return useQuery({ queryKey: ['interest', month], queryFn: () => api.interestMonth({ month }) });
}

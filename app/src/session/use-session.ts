import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Session } from './session.ts';
import type { Secrets } from './vault.ts';

export const SessionContext = createContext<Session | undefined>(undefined);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('There is no SessionProvider above this component');

  return session;
}

export function useSecrets<Value>(select: (secrets: Secrets) => Value): Value {
  return useStore(useSession().vault.store, select);
}

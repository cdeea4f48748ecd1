import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import type { Device } from '../device/device.ts';
import { openSession, type Session } from './session.ts';
import { SessionContext } from './use-session.ts';

interface Props {
  device: Device;
  apiUrl: string;
  children: ReactNode;
}

/** Unmounts its children between two sessions, so that no screen keeps anything of the first. */
export function SessionProvider({ device, apiUrl, children }: Props): ReactNode {
  const [{ session, error }, setState] = useState<{ session?: Session; error?: unknown }>({});

  useEffect(() => {
    function switchTo(next: Promise<Session>): void {
      setState({});
      next.then(
        (opened) => setState({ session: opened }),
        (failure: unknown) => setState({ error: failure }),
      );
    }

    switchTo(openSession({ device, apiUrl, onEnd: switchTo }));
  }, [device, apiUrl]);

  if (error) throw error;
  if (!session) return null;

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

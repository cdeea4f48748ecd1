import { Refusal, type Output, type Pot, type Receipt, type Transaction } from '@pots/contract';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { v4 as newKey } from 'uuid';
import type { Session } from '../session/session.ts';
import { useSession } from '../session/use-session.ts';
import type { Unanswered, Vault } from '../session/vault.ts';
import { applyReceipt } from './overview.ts';

const RESOLVE_RETRY_MS = 2000;

/** What is known of a move or payment that was not refused. */
export type Sent =
  | { transaction: Transaction; unanswered?: undefined }
  | { transaction?: undefined; unanswered: Unanswered };

/**
 * Sends a move or payment under a new key, and never again. The key is saved first and kept until
 * the outcome is known, so that neither a lost reply nor a killed app can hide a payment.
 */
export async function sendOnce(
  { vault, queryClient }: Session,
  summary: Omit<Unanswered, 'idempotencyKey'>,
  send: (idempotencyKey: string) => Promise<Receipt>,
): Promise<Sent> {
  const unanswered = { ...summary, idempotencyKey: newKey() };
  await vault.save({ unanswered: [...vault.store.getState().unanswered, unanswered] });

  try {
    const receipt = await send(unanswered.idempotencyKey);
    applyReceipt(queryClient, receipt);
    await markAnswered(vault, unanswered);

    return { transaction: receipt.transaction };
  } catch (error) {
    if (!(error instanceof Refusal)) return { unanswered };

    await markAnswered(vault, unanswered);
    throw error;
  }
}

export function sendMove(
  session: Session,
  { from, to, amountCents }: { from: Pot; to: Pot; amountCents: number },
): Promise<Sent> {
  return sendOnce(session, { amountCents, recipient: to.name }, (idempotencyKey) =>
    session.api.move({ fromPotId: from.id, toPotId: to.id, amountCents, idempotencyKey }),
  );
}

export function markAnswered(vault: Vault, { idempotencyKey }: Unanswered): Promise<void> {
  const { unanswered } = vault.store.getState();

  return vault.save({
    unanswered: unanswered.filter((other) => other.idempotencyKey !== idempotencyKey),
  });
}

/** Asks what came of a key until the server answers. That answer is final. */
export function useResolution(
  unanswered: Unanswered | undefined,
): UseQueryResult<Output<'resolveKey'>> {
  const { api } = useSession();
  const idempotencyKey = unanswered?.idempotencyKey;

  return useQuery({
    queryKey: ['resolution', idempotencyKey],
    queryFn: idempotencyKey ? () => api.resolveKey({ idempotencyKey }) : skipToken,
    refetchInterval: ({ state }) => !state.data && RESOLVE_RETRY_MS,
  });
}

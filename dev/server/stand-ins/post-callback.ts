import { randomUUID } from 'node:crypto';
import { signCallback } from '@pots/server/providers/callback-signature.ts';
import type { Outside } from './outside.ts';

/** Posts a signed message to the bank, as a provider would, and returns its answer. */
export async function postCallback(
  { settings, clock }: Outside,
  { path, secret = '' }: { path: string; secret: string | undefined },
  message: object,
): Promise<unknown> {
  const body = JSON.stringify(message);
  const signature = signCallback(secret, { id: randomUUID(), sentAt: clock.now(), body });

  const response = await fetch(settings.publicUrl + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...signature },
    body,
  });
  if (!response.ok) throw new Error(`Pots answered ${response.status}: ${await response.text()}`);

  return response.json();
}

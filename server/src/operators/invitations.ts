import { hashToken, randomToken } from '../auth/random-token.ts';
import type { Bank } from '../bank.ts';
import { after, DAY_MS } from '../clock.ts';

/** Returns a link with which one person can become an operator. */
export async function inviteOperator({
  db,
  clock,
  settings,
}: Pick<Bank, 'db' | 'clock' | 'settings'>): Promise<string> {
  const token = randomToken();

  await db
    .insertInto('operatorInvitations')
    .values({ tokenHash: hashToken(token), expiresAt: after(clock.now(), DAY_MS) })
    .execute();

  return `${settings.publicUrl}/admin/invitations/${token}`;
}

export async function isOpenInvitation({ db, clock }: Bank, token: string): Promise<boolean> {
  const invitation = await db
    .selectFrom('operatorInvitations')
    .select('tokenHash')
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', clock.now())
    .executeTakeFirst();

  return invitation !== undefined;
}

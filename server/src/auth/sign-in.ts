import { randomUUIDv7 as newId } from 'node:crypto';
import { Refusal } from '@pots/contract';
import type { Bank } from '../bank.ts';
import type { Handler } from '../http/handler.ts';
import { passChallenge, renewChallenge, startChallenge, type Challenge } from './challenges.ts';
import { hashPassword, isRightPassword } from './passwords.ts';
import { signInPhone } from './phones.ts';

export const register: Handler<'register'> = async (bank, { email, password, language }) => {
  const passwordHash = await hashPassword(password);
  const isKnownAddress = (await findLogin(bank, email)) !== undefined;
  const intent = { purpose: 'register', passwordHash, isKnownAddress } as const;

  return { challengeId: await startChallenge(bank, { email, language, intent }) };
};

export const logIn: Handler<'logIn'> = async (bank, { email, password, language }) => {
  const login = await findLogin(bank, email);
  const isRight = await isRightPassword(login?.passwordHash, password);
  if (!login || !isRight) throw new Refusal('invalid_credentials');

  const intent = { purpose: 'log_in', authUid: login.id } as const;

  return { challengeId: await startChallenge(bank, { email, language, intent }) };
};

export const resendCode: Handler<'resendCode'> = async (bank, { challengeId }) => {
  await renewChallenge(bank, challengeId);
  return {};
};

export const confirmCode: Handler<'confirmCode'> = async (bank, { challengeId, code }) => {
  const login = await loginFor(bank, await passChallenge(bank, challengeId, code));
  if (!login) throw new Refusal('code_expired');

  return signInPhone(bank, login.id);
};

function findLogin(
  { db }: Bank,
  email: string,
): Promise<{ id: string; passwordHash: string } | undefined> {
  return db
    .selectFrom('logins')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
}

/** Undefined for an operator's challenge, and where another registration was confirmed first. */
async function loginFor(
  { db, clock }: Bank,
  { email, language, intent }: Challenge,
): Promise<{ id: string } | undefined> {
  switch (intent.purpose) {
    case 'register':
      return db
        .insertInto('logins')
        .values({
          id: newId(),
          email,
          language,
          passwordHash: intent.passwordHash,
          createdAt: clock.now(),
        })
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .executeTakeFirst();

    case 'log_in':
      return db
        .updateTable('logins')
        .set({ language })
        .where('id', '=', intent.authUid)
        .returning('id')
        .executeTakeFirst();

    default:
      return undefined;
  }
}

import { createHmac, randomInt, randomUUID } from 'node:crypto';
import { limits, Refusal, type Language } from '@pots/contract';
import { sql } from 'kysely';
import type { Bank } from '../bank.ts';
import { after, before, HOUR_MS, MINUTE_MS } from '../clock.ts';
import type { Database } from '../db/database.ts';
import type { ChallengeIntent } from '../db/tables.ts';
import type { Letter } from '../mail/mailer.ts';
import { alreadyRegisteredLetter, codeLetter } from './letters.ts';
import { randomToken } from './random-token.ts';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
// Without this bound, five tries a code would stop nobody who can ask for new codes.
const CODES_PER_HOUR = 10;

/** Something that happens only once its owner has typed the code that we e-mail. */
export interface Challenge {
  email: string;
  language: Language;
  intent: ChallengeIntent;
}

export async function startChallenge(bank: Bank, challenge: Challenge): Promise<string> {
  const id = randomUUID();
  const { letter, ...code } = newCode(bank, id, challenge);

  await bank.db.transaction().execute(async (transaction) => {
    await refuseTooManyCodes(bank, transaction, challenge);
    await transaction
      .insertInto('challenges')
      .values({ id, ...challenge, ...code, createdAt: bank.clock.now() })
      .execute();
  });

  // Not through the outbox, which would store the code.
  await bank.mailer.send(challenge.email, letter);
  return id;
}

export async function renewChallenge(bank: Bank, id: string): Promise<void> {
  const challenge = await bank.db
    .selectFrom('challenges')
    .select(['email', 'language', 'intent'])
    .where('id', '=', id)
    .where('usedAt', 'is', null)
    .where('createdAt', '>', before(bank.clock.now(), HOUR_MS))
    .executeTakeFirst();
  if (!challenge) throw new Refusal('code_expired');

  const { letter, ...code } = newCode(bank, id, challenge);

  await bank.db.transaction().execute(async (transaction) => {
    await refuseTooManyCodes(bank, transaction, challenge);
    await transaction
      .updateTable('challenges')
      .set((column) => ({ ...code, tries: 0, sends: column('sends', '+', 1) }))
      .where('id', '=', id)
      .execute();
  });

  await bank.mailer.send(challenge.email, letter);
}

/** Counts the try and uses the code up in one statement, so guesses at once gain nothing. */
export async function passChallenge(bank: Bank, id: string, code: string): Promise<Challenge> {
  const now = bank.clock.now();
  const codeHash = hashCode(bank, id, code);

  const challenge = await bank.db
    .updateTable('challenges')
    .set((column) => ({
      tries: column('tries', '+', 1),
      usedAt: sql`case when code_hash = ${codeHash} then ${now}::timestamptz end`,
    }))
    .where('id', '=', id)
    .where('usedAt', 'is', null)
    .where('expiresAt', '>', now)
    .where('tries', '<', limits.codeTries)
    .returning(['email', 'language', 'intent', 'usedAt'])
    .executeTakeFirst();

  if (!challenge) throw new Refusal('code_expired');
  if (!challenge.usedAt) throw new Refusal('wrong_code');

  return challenge;
}

function newCode(
  bank: Bank,
  id: string,
  { intent, language }: Challenge,
): { codeHash: string; expiresAt: Date; letter: Letter } {
  const expiresAt = after(bank.clock.now(), CODE_LIFETIME_MS);

  // To the caller this looks like any other challenge, but no code passes it.
  if (intent.purpose === 'register' && intent.isKnownAddress) {
    return { codeHash: randomToken(), expiresAt, letter: alreadyRegisteredLetter[language] };
  }

  const code = String(randomInt(10 ** limits.codeDigits)).padStart(limits.codeDigits, '0');

  return { codeHash: hashCode(bank, id, code), expiresAt, letter: codeLetter(code)[language] };
}

/** Keyed, because a plain hash of six digits hides nothing. */
function hashCode({ settings }: Bank, id: string, code: string): string {
  return createHmac('sha256', settings.tokenSecret)
    .update(`code ${id} ${code}`)
    .digest('base64url');
}

async function refuseTooManyCodes(
  { clock }: Bank,
  transaction: Database,
  { email, intent }: Challenge,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`.execute(transaction);

  // Counted by purpose, so a stranger who keeps registering an address cannot block its log-in.
  const recent = await transaction
    .selectFrom('challenges')
    .select('sends')
    .where('email', '=', email)
    .where('createdAt', '>', before(clock.now(), HOUR_MS))
    .where(sql`intent ->> 'purpose'`, '=', intent.purpose)
    .execute();

  const sent = recent.reduce((total, { sends }) => total + sends, 0);
  if (sent >= CODES_PER_HOUR) throw new Refusal('too_many_codes');
}

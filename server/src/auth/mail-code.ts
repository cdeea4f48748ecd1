import { randomUUIDv7 as newId } from 'node:crypto';
import { Refusal } from '@pots/contract';
import { sql } from 'kysely';
import type { Bank } from '../bank.ts';
import { before, HOUR_MS } from '../clock.ts';
import type { Letter } from '../mail/mailer.ts';

// Without this bound, five tries a code would stop nobody who can ask for new codes.
const CODES_PER_HOUR = 10;

/** Codes are counted by purpose, so a stranger who keeps registering an address blocks no log-in. */
interface Addressee {
  email: string;
  purpose: string;
}

export async function mailCode(bank: Bank, addressee: Addressee, letter: Letter): Promise<void> {
  const id = await countCode(bank, addressee);

  try {
    // Not through the outbox, which would store the code.
    await bank.mailer.send(addressee.email, letter);
  } catch (error) {
    await bank.db.deleteFrom('sentCodes').where('id', '=', id).execute();
    throw error;
  }
}

function countCode({ db, clock }: Bank, addressee: Addressee): Promise<string> {
  return db.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtextextended(${addressee.email}, 0))`.execute(
      transaction,
    );

    const recent = await transaction
      .selectFrom('sentCodes')
      .select('id')
      .where((where) => where.and(addressee))
      .where('sentAt', '>', before(clock.now(), HOUR_MS))
      .execute();
    if (recent.length >= CODES_PER_HOUR) throw new Refusal('too_many_codes');

    const id = newId();
    await transaction
      .insertInto('sentCodes')
      .values({ id, ...addressee, sentAt: clock.now() })
      .execute();

    return id;
  });
}

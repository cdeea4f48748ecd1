import { randomUUIDv7 as newId } from 'node:crypto';
import { fromKysely } from 'pg-boss';
import type { Bank } from '../bank.ts';
import type { Database } from '../db/database.ts';
import { attemptEach, takeDueRows } from '../jobs/due-work.ts';
import type { Letter } from './mailer.ts';

/** Sends a letter if, and only if, the transaction commits. */
export async function queueMail(
  { clock, jobs }: Bank,
  transaction: Database,
  recipient: string,
  letter: Letter,
): Promise<void> {
  await transaction
    .insertInto('outgoingMail')
    .values({ id: newId(), recipient, ...letter, dueAt: clock.now() })
    .execute();

  await jobs.wake('send-mail', fromKysely(transaction));
}

export async function sendQueuedMail(bank: Bank): Promise<void> {
  for await (const due of takeDueRows(bank, 'outgoingMail')) {
    await attemptEach(bank, due, async (mail) => {
      await bank.mailer.send(mail.recipient, mail);
      await bank.db.deleteFrom('outgoingMail').where('id', '=', mail.id).execute();
    });
  }
}

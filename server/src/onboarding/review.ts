import { limits, type PhotoKind } from '@pots/contract';
import type { Selectable } from 'kysely';
import type { Bank } from '../bank.ts';
import type { Tables } from '../db/tables.ts';
import { queueMail } from '../mail/outbox.ts';
import { approvalLetter, rejectionLetter } from './letters.ts';
import { openAccount } from './open-account.ts';
import { unsealPhoto } from './photos.ts';

export type Submission = Selectable<Tables['identitySubmissions']>;
export type IdentityCase = Submission & { email: string; operatorName: string | null };

export type Verdict = { decision: 'approved' } | { decision: 'rejected'; rejectionReason: string };

/** The longest-waiting submissions, oldest first. */
export function identityQueue({ db }: Bank): Promise<Submission[]> {
  return db
    .selectFrom('identitySubmissions')
    .selectAll()
    .where('decision', 'is', null)
    .orderBy('submittedAt')
    .orderBy('id')
    .limit(limits.pageRows)
    .execute();
}

export function findIdentityCase({ db }: Bank, id: string): Promise<IdentityCase | undefined> {
  return db
    .selectFrom('identitySubmissions')
    .innerJoin('customers', 'customers.id', 'customerId')
    .innerJoin('logins', 'logins.id', 'authUid')
    .leftJoin('operators', 'operators.id', 'decidedBy')
    .selectAll('identitySubmissions')
    .select(['logins.email', 'operators.name as operatorName'])
    .where('identitySubmissions.id', '=', id)
    .executeTakeFirst();
}

export async function findPhoto(
  { db, settings }: Bank,
  submissionId: string,
  kind: PhotoKind,
): Promise<Buffer | undefined> {
  const photo = await db
    .selectFrom('photos')
    .select(['id', 'sealedJpeg'])
    .where((where) => where.and({ submissionId, kind }))
    .executeTakeFirst();

  return photo && unsealPhoto(settings, photo.id, photo.sealedJpeg);
}

/** Returns false, and changes nothing, where another operator decided first. */
export function decideIdentity(
  bank: Bank,
  submissionId: string,
  operatorId: string,
  verdict: Verdict,
): Promise<boolean> {
  return bank.db.transaction().execute(async (transaction) => {
    const submission = await transaction
      .updateTable('identitySubmissions')
      .set({ ...verdict, decidedBy: operatorId, decidedAt: bank.clock.now() })
      .where('id', '=', submissionId)
      .where('decision', 'is', null)
      .returning(['customerId', 'attempt'])
      .executeTakeFirst();
    if (!submission) return false;

    const { firstName, email, language } = await transaction
      .updateTable('customers')
      .from('logins')
      .set({ kycState: verdict.decision })
      .where('customers.id', '=', submission.customerId)
      .whereRef('logins.id', '=', 'authUid')
      .returning(['firstName', 'email', 'language'])
      .executeTakeFirstOrThrow();

    const canResubmit = submission.attempt < limits.identitySubmissions;
    const letter =
      verdict.decision === 'approved'
        ? approvalLetter(firstName, await openAccount(bank, transaction, submission.customerId))
        : rejectionLetter(firstName, verdict.rejectionReason, canResubmit);

    await queueMail(bank, transaction, email, letter[language]);
    return true;
  });
}

import { parseDescription, photoKinds, Refusal, ruled } from '@pots/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Bank } from '../bank.ts';
import { checked } from '../http/problems.ts';
import {
  decideIdentity,
  findIdentityCase,
  findPhoto,
  identityQueue,
  type IdentityCase,
} from '../onboarding/review.ts';
import type { Operator } from '../operators/sessions.ts';
import { emptyForm, submitForm } from './forms.ts';
import { casePage, queuePage } from './identity-pages.ts';
import { sendPage } from './page.ts';

const caseAddress = z.object({ id: z.uuid() });
const photoAddress = caseAddress.extend({ kind: z.enum(photoKinds) });
const queueQuery = z.object({ decided: z.uuid().optional() });

const verdictSchema = z.discriminatedUnion('decision', [
  z.object({ decision: z.literal('approved') }),
  z.object({
    decision: z.literal('rejected'),
    rejectionReason: ruled(parseDescription).refine(Boolean, 'must not be empty'),
  }),
]);

export async function identityRoutes(
  http: FastifyInstance,
  { bank }: { bank: Bank },
): Promise<void> {
  http.get('/identity', async (request, reply) => {
    const { decided } = checked(queueQuery, request.query);
    const justDecided = decided ? await findIdentityCase(bank, decided) : undefined;

    return sendPage(reply, queuePage(await identityQueue(bank), justDecided));
  });

  http.get('/identity/:id', async (request, reply) =>
    sendPage(reply, casePage(await caseOf(bank, request), emptyForm(reply))),
  );

  http.post('/identity/:id', async (request, reply) => {
    const identityCase = await caseOf(bank, request);
    const { id } = identityCase;
    const operator = request.getDecorator<Operator>('operator');

    return submitForm(
      reply,
      { schema: verdictSchema, page: (form) => casePage(identityCase, form) },
      async (verdict) => {
        const wasFirst = await decideIdentity(bank, id, operator.id, verdict);

        return wasFirst ? `/admin/identity?decided=${id}` : `/admin/identity/${id}`;
      },
    );
  });

  http.get('/identity/:id/photos/:kind', async (request, reply) => {
    const { id, kind } = checked(photoAddress, request.params);

    const jpeg = await findPhoto(bank, id, kind);
    if (!jpeg) throw new Refusal('not_found');

    return reply.type('image/jpeg').send(jpeg);
  });
}

async function caseOf(bank: Bank, request: FastifyRequest): Promise<IdentityCase> {
  const identityCase = await findIdentityCase(bank, checked(caseAddress, request.params).id);
  if (!identityCase) throw new Refusal('not_found');

  return identityCase;
}

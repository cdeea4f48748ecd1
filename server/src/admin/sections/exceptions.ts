import { parseIban, Refusal, ruled } from '@pots/contract';
import { html } from 'hono/html';
import { z } from 'zod';
import { openExceptions, resolveException } from '../../exceptions/resolve.ts';
import { euros, facts, field, inWords, table, time } from '../parts.ts';
import { requiredLine, type Draw, type Section } from '../section.ts';

const resolutionSchema = z.object({
  note: requiredLine,
  iban: z.preprocess((text) => text || undefined, ruled(parseIban).optional()),
});

export const exceptionsSection: Section = (routes) => {
  routes.page('/exceptions', listPage);
  routes.page('/exceptions/:id', exceptionPage);

  routes.form(
    '/exceptions/:id',
    { schema: resolutionSchema, page: exceptionPage },
    async ({ desk, id }, resolution) => {
      await resolveException(desk, id, resolution);
      return '/admin/exceptions';
    },
  );
};

const listPage: Draw = async ({ desk }) => ({
  title: 'Exceptions',
  body: html`<h1>Exceptions</h1>
    <p class="muted">What the bank must not settle by itself, oldest first.</p>
    ${table(await openExceptions(desk), 'Nothing needs you.', {
      What: ({ id, kind, detail }) =>
        html`<a href="/admin/exceptions/${id}">${inWords(kind)}</a> <small>${detail}</small>`,
      Since: ({ createdAt }) => time(createdAt),
    })}`,
});

const exceptionPage: Draw = async ({ desk, id, form }) => {
  const [exception] = await openExceptions(desk, { id });
  if (!exception) throw new Refusal('not_found');

  const { kind, detail, reference, createdAt, customerId, unplaced } = exception;

  return {
    title: inWords(kind),
    body: html`<h1>${inWords(kind)}</h1>
      <div class="side-by-side">
        <section class="card">
          ${facts({
            What: detail,
            Reference: reference,
            Since: time(createdAt),
            Customer:
              customerId && html`<a href="/admin/customers/${customerId}">Open their page</a>`,
          })}
        </section>
        <form class="card stack" method="post">
          ${form.csrf} ${field({ ...form.of('note'), label: 'What you did' })}
          ${
            unplaced && [
              field({ ...form.of('iban'), label: 'IBAN', isOptional: true }),
              html`<p class="muted">
                That account gets ${euros(unplaced.amountCents)}. Leave it empty only if you have
                paid the money back to its sender.
              </p>`,
            ]
          }
          <button>Resolve</button>
        </form>
      </div>`,
  };
};

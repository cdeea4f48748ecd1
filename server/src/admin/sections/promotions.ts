import { parseName, ruled, salvageText } from '@pots/contract';
import { html } from 'hono/html';
import { z } from 'zod';
import { fromBankTime, toBankTime } from '../../calendar.ts';
import { after, DAY_MS } from '../../clock.ts';
import {
  allPromotions,
  changePromotion,
  draftPromotion,
  findPromotion,
  type PromotionRow,
} from '../../promotions/promotions.ts';
import type { Form } from '../forms.ts';
import type { Html } from '../html.ts';
import { actionButton, badge, field, table, time } from '../parts.ts';
import { noFields, type Draw, type Section } from '../section.ts';

const BODY_LENGTH = 1000;

const bankTime = z
  .string()
  .regex(/^2\d{3}-/u, 'must be a date and a time')
  .transform((text, context) => {
    try {
      return fromBankTime(text);
    } catch {
      context.addIssue('must be a time that occurs exactly once in Amsterdam');
      return z.NEVER;
    }
  });

const contentSchema = z
  .object({
    title: ruled(parseName),
    body: z
      .string()
      .transform((text) =>
        text
          .split('\n')
          .map((line) => salvageText(line, Infinity))
          .join('\n')
          .trim(),
      )
      .pipe(
        z
          .string()
          .min(1, 'must not be empty')
          .max(BODY_LENGTH, `must be at most ${BODY_LENGTH} characters`),
      ),
    startsAt: bankTime,
    endsAt: bankTime,
  })
  .refine(({ startsAt, endsAt }) => endsAt > startsAt, {
    path: ['endsAt'],
    error: 'must be after the start',
  });

export const promotionsSection: Section = (routes) => {
  routes.page('/promotions', listPage);
  routes.page('/promotions/new', newPage);
  routes.page('/promotions/:id', editPage);

  routes.form(
    '/promotions/new',
    { schema: contentSchema, page: newPage },
    async ({ desk }, content) => `/admin/promotions/${await draftPromotion(desk, content)}`,
  );

  routes.form(
    '/promotions/:id',
    { schema: contentSchema, page: editPage },
    async ({ desk, id }, content) => {
      await changePromotion(desk, id, content);
      return `/admin/promotions/${id}`;
    },
  );

  for (const state of ['published', 'ended'] as const) {
    routes.form(
      `/promotions/:id/${state}`,
      { schema: noFields, page: editPage },
      async ({ desk, id }) => {
        await changePromotion(desk, id, { state });
        return '/admin/promotions';
      },
    );
  }
};

const listPage: Draw = async ({ desk }) => ({
  title: 'Promotions',
  body: html`<div class="row">
      <h1 class="grow">Promotions</h1>
      <a class="button" href="/admin/promotions/new">Write a promotion</a>
    </div>
    ${table(await allPromotions(desk), 'No promotions yet.', {
      Title: ({ id, title }) => html`<a href="/admin/promotions/${id}">${title}</a>`,
      Start: ({ startsAt }) => time(startsAt),
      End: ({ endsAt }) => time(endsAt),
      State: (promotion) => stateBadge(promotion, desk.clock.now()),
    })}`,
});

const newPage: Draw = ({ desk, form }) => {
  const startsAt = desk.clock.now();

  return {
    title: 'New promotion',
    body: html`<h1>New promotion</h1>
      ${contentForm(form, { title: '', body: '', startsAt, endsAt: after(startsAt, 30 * DAY_MS), state: 'draft' })}`,
  };
};

const editPage: Draw = async ({ desk, id, form }) => {
  const promotion = await findPromotion(desk, id);
  const { title, body, state } = promotion;

  return {
    title,
    body: html`<h1>${title} ${stateBadge(promotion, desk.clock.now())}</h1>
      <div class="side-by-side">
        ${contentForm(form, promotion)}
        <section class="card stack" aria-label="Preview">
          <h2>As customers see it</h2>
          <div class="promotion">
            <strong>${title}</strong>
            <p>${body}</p>
          </div>
          ${
            state === 'published'
              ? actionButton(form.csrf, `/admin/promotions/${id}/ended`, 'End now', 'danger')
              : actionButton(form.csrf, `/admin/promotions/${id}/published`, 'Publish')
          }
        </section>
      </div>`,
  };
};

function contentForm(
  form: Form,
  { title, body, startsAt, endsAt, state }: Omit<PromotionRow, 'id'>,
): Html {
  return html`<form class="card stack" method="post">
    ${form.csrf} ${field({ value: title, ...form.of('title'), label: 'Title' })}
    ${field({ value: body, ...form.of('body'), label: 'Text', type: 'lines' })}
    <div class="form-row">
      ${field({ value: toBankTime(startsAt), ...form.of('startsAt'), label: 'Start (Amsterdam time)', type: 'datetime-local' })}
      ${field({ value: toBankTime(endsAt), ...form.of('endsAt'), label: 'End (Amsterdam time)', type: 'datetime-local' })}
    </div>
    <button class="quiet">
      ${state === 'published' ? 'Save for customers' : 'Save and preview'}
    </button>
  </form>`;
}

function stateBadge({ state, startsAt, endsAt }: PromotionRow, now: Date): Html {
  if (state === 'draft') return badge('neutral', 'Draft');
  if (state === 'ended' || endsAt < now) return badge('neutral', 'Ended');

  return startsAt > now ? badge('warning', 'Scheduled') : badge('good', 'Running');
}

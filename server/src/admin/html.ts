import { BANK_TIME_ZONE } from '@pots/contract';
import type { FastifyReply } from 'fastify';
import { html } from 'hono/html';

/** Markup from the `html` tag, which escapes every value put into it that is not markup itself. */
export type Html = ReturnType<typeof html>;

interface Document {
  title: string;
  assetsPath: string;
  head?: Html;
  content: Html;
}

export function htmlDocument({ title, assetsPath, head, content }: Document): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <link rel="icon" href="${assetsPath}/icon.svg" />
        <link rel="stylesheet" href="${assetsPath}/pots.css" />
        ${head}
      </head>
      <body>
        ${content}
      </body>
    </html>`;
}

export async function sendHtml(reply: FastifyReply, markup: Html): Promise<FastifyReply> {
  return reply.type('text/html; charset=utf-8').send(String(await markup));
}

interface Field {
  label: string;
  name: string;
  type?: 'text' | 'email' | 'password';
  autocomplete?: string;
  value?: string;
  error?: string;
}

export function field({
  label,
  name,
  type = 'text',
  autocomplete = 'off',
  value = '',
  error,
}: Field): Html {
  return html`<div class="field">
    <label>
      ${label}
      <input
        name="${name}"
        type="${type}"
        autocomplete="${autocomplete}"
        value="${value}"
        aria-invalid="${String(error !== undefined)}"
        required
      />
    </label>
    ${error && html`<p class="error" role="alert">${label} ${error}.</p>`}
  </div>`;
}

export function notice(tone: 'good' | 'warning', text: string | undefined): Html | undefined {
  return text ? html`<p class="notice ${tone}" role="status">${text}</p>` : undefined;
}

const bankTime = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: BANK_TIME_ZONE,
});

export function time(instant: Date): Html {
  return html`<time datetime="${instant.toISOString()}">${bankTime.format(instant)}</time>`;
}

import type { FastifyReply } from 'fastify';
import { html } from 'hono/html';
import type { Operator } from '../operators/sessions.ts';
import { htmlDocument, sendHtml, type Html } from './html.ts';
import { sessionToken } from './session.ts';

export interface Page {
  title: string;
  body: Html;
}

export function sendPage(reply: FastifyReply, { title, body }: Page): Promise<FastifyReply> {
  const operator = reply.request.getDecorator<Operator | undefined>('operator');

  const content = html`<header class="bar">
      <a class="brand" href="/admin">Pots <span>Back office</span></a>
      ${operator && operatorMenu(reply, operator)}
    </header>
    <main class="stack">${body}</main>`;

  return sendHtml(
    reply,
    htmlDocument({ title: `${title} · Pots back office`, assetsPath: '/admin', content }),
  );
}

/** The hidden field without which no form is accepted. */
export function csrfField(reply: FastifyReply): Html {
  const token = reply.generateCsrf({ userInfo: sessionToken(reply.request) });

  return html`<input type="hidden" name="_csrf" value="${token}" />`;
}

function operatorMenu(reply: FastifyReply, { name }: Operator): Html {
  return html`<nav aria-label="Sections"><a href="/admin/identity">Identity checks</a></nav>
    <form class="row" method="post" action="/admin/sign-out">
      ${csrfField(reply)} <span>${name}</span>
      <button class="on-header">Sign out</button>
    </form>`;
}

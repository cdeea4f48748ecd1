import { Refusal } from '@pots/contract';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { checked } from '../http/problems.ts';
import type { Html } from './html.ts';
import { csrfField, sendPage, type Page } from './page.ts';

/** What a page needs to draw its form, empty or as it was refused. */
export interface Form {
  csrf: Html;
  /** A refusal of the form as a whole. */
  refusal?: string;
  /** What was typed in a field, and what is wrong with it. */
  of(name: string): { name: string; value?: string; error?: string };
}

const typedText = z.record(z.string(), z.string()).catch({});

export function emptyForm(reply: FastifyReply): Form {
  return { csrf: csrfField(reply), of: (name) => ({ name }) };
}

/** Acts on a posted form and redirects; or shows it again, with its faults and what was typed. */
export async function submitForm<Schema extends z.ZodType>(
  reply: FastifyReply,
  { schema, page }: { schema: Schema; page: (form: Form) => Page },
  actAndNameNextPage: (values: z.output<Schema>) => Promise<string>,
): Promise<FastifyReply> {
  const typed = typedText.parse(reply.request.body);

  try {
    return await reply.redirect(await actAndNameNextPage(checked(schema, typed)), 303);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;

    const form: Form = {
      csrf: csrfField(reply),
      refusal: error.errors ? undefined : `${error.message}.`,
      of: (name) => ({
        name,
        value: name === 'password' ? undefined : typed[name],
        error: error.errors?.find(({ field }) => field === name)?.detail,
      }),
    };

    return sendPage(reply.status(422), page(form));
  }
}

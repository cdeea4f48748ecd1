import { parseDescription, ruled } from '@pots/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Desk } from '../audit/audit-log.ts';
import type { Bank } from '../bank.ts';
import { checked } from '../http/problems.ts';
import type { Operator } from '../operators/sessions.ts';
import { emptyForm, submitForm, type Form } from './forms.ts';
import { sendPage, type Page } from './page.ts';

/** One request by a signed-in operator. */
export interface Visit {
  desk: Desk;
  /** The `:id` in the path, where it has one. */
  id: string;
  query: unknown;
  form: Form;
}

export type Draw = (visit: Visit) => Page | Promise<Page>;

interface Routes {
  page(path: string, draw: Draw): void;
  /** `act` returns the address or the page to go on to. After a refusal `page` is drawn again. */
  form<Schema extends z.ZodType>(
    path: string,
    form: { schema: Schema; page: Draw },
    act: (visit: Visit, values: z.output<Schema>) => Promise<string | Page>,
  ): void;
  jpeg(path: string, read: (visit: Omit<Visit, 'form'>) => Promise<Buffer>): void;
}

/** One item of the back office's menu. It adds its pages and forms. */
export type Section = (routes: Routes) => void;

export const noFields = z.object({});
export const requiredLine = ruled(parseDescription).refine(Boolean, 'must not be empty');

const pathSchema = z.object({ id: z.uuid().default('') });

export function routesOn(http: FastifyInstance, bank: Bank): Routes {
  function visitOf(request: FastifyRequest): Omit<Visit, 'form'> {
    const desk = { ...bank, operatorId: request.getDecorator<Operator>('operator').id };

    return { desk, id: checked(pathSchema, request.params).id, query: request.query };
  }

  return {
    page(path, draw) {
      http.get(path, async (request, reply) =>
        sendPage(reply, await draw({ ...visitOf(request), form: emptyForm(reply) })),
      );
    },

    form(path, { schema, page }, act) {
      http.post(path, (request, reply) => {
        const visit = { ...visitOf(request), form: emptyForm(reply) };

        return submitForm(reply, { schema, page: (form) => page({ ...visit, form }) }, (values) =>
          act(visit, values),
        );
      });
    },

    jpeg(path, read) {
      http.get(path, async (request, reply) => {
        const jpeg = await read(visitOf(request));
        return reply.type('image/jpeg').send(jpeg);
      });
    },
  };
}

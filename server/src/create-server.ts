import type { FastifyInstance } from 'fastify';
import { backOffice } from './admin/back-office.ts';
import type { TokenVerifier } from './auth/access-tokens.ts';
import { openBank, type Bank, type BankParts } from './bank.ts';
import { cardCallback } from './cards/card-callback.ts';
import { handlers } from './handlers.ts';
import { apiRoutes } from './http/api-routes.ts';
import { createHttp } from './http/create-http.ts';
import { taskNames } from './jobs/jobs.ts';
import { runTask } from './tasks.ts';
import { topupWebhook } from './topups/webhook.ts';
import { clearingCallback } from './transfers/clearing-callback.ts';

/** All that an entry point decides. */
export interface ServerParts extends BankParts {
  tokenVerifier: TokenVerifier;
}

/** Disposing of it first finishes the requests and tasks that are under way. */
export interface Server extends AsyncDisposable {
  bank: Bank;
  /** Ready, and not listening yet. */
  http: FastifyInstance;
  startWorkers(): Promise<void>;
  /** Runs every task once, without waiting for its job or its sweep. */
  finishDueWork(): Promise<void>;
}

export async function createServer(parts: ServerParts): Promise<Server> {
  const bank = await openBank(parts);
  const { tokenVerifier } = parts;

  const http = await createHttp(bank);
  await http.register(apiRoutes, { bank, handlers, tokenVerifier });
  await http.register(clearingCallback, { bank });
  await http.register(cardCallback, { bank });
  await http.register(topupWebhook, { bank });
  await http.register(backOffice, { bank, prefix: '/admin' });
  await http.ready();

  return {
    bank,
    http,

    startWorkers: () => bank.jobs.work((task) => runTask(bank, task)),

    async finishDueWork() {
      for (const task of taskNames) await runTask(bank, task);
    },

    async [Symbol.asyncDispose]() {
      await http.close();
      await bank[Symbol.asyncDispose]();
    },
  };
}

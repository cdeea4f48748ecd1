import {
  canonicalRequest,
  endpointNames,
  endpoints,
  hasBody,
  limits,
  Refusal,
  SIGNATURE_HEADER,
  type Endpoint,
  type EndpointName,
} from '@pots/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Authenticate, Caller } from '../auth/callers.ts';
import { checkConfirmation } from '../auth/confirmations.ts';
import type { Bank } from '../bank.ts';
import type { Handlers } from './handler.ts';
import { checked } from './problems.ts';

interface Api {
  bank: Bank;
  handlers: Handlers;
  authenticate: Authenticate;
}

interface ApiRequest {
  Params: Record<string, string>;
  Querystring: Record<string, unknown>;
  Headers: { [SIGNATURE_HEADER]?: string };
}

/** Serves the contract's endpoint table. */
export async function apiRoutes(http: FastifyInstance, api: Api): Promise<void> {
  http.decorateRequest('caller');
  http.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_, body, done) =>
    done(null, body),
  );

  for (const name of endpointNames) addRoute(http, api, name);
}

function addRoute(
  http: FastifyInstance,
  { bank, handlers, authenticate }: Api,
  name: EndpointName,
): void {
  const endpoint: Endpoint = endpoints[name];
  // The checks below establish what the handler's own type asks for.
  const handle = handlers[name] as (
    bank: Bank,
    input: unknown,
    caller?: Caller,
  ) => Promise<unknown>;

  http.route<ApiRequest>({
    method: endpoint.method,
    url: endpoint.path,
    bodyLimit: endpoint.uploadField ? limits.photoBytes : limits.jsonBytes,

    // Before the body is read, so that a stranger cannot make us take in an upload.
    async onRequest(request) {
      if (endpoint.access === 'anyone') return;

      const caller = await authenticate(request.headers.authorization);
      if (endpoint.access === 'accountHolder' && !caller.accountId) {
        throw new Refusal('not_approved');
      }

      request.setDecorator('caller', caller);
    },

    async handler(request) {
      const caller = request.getDecorator<Caller>('caller');
      const sent = sentInput(endpoint, request);
      const input = checked(endpoint.input, sent);

      if (endpoint.signed) {
        const signature = request.headers[SIGNATURE_HEADER];
        await checkConfirmation(bank, caller, canonicalRequest(name, sent), signature);
      }

      return handle(bank, input, caller);
    },
  });
}

function sentInput(endpoint: Endpoint, request: FastifyRequest<ApiRequest>): object {
  const { params, query, body = {} } = request;

  if (endpoint.uploadField) return { [endpoint.uploadField]: body, ...params };
  if (!hasBody(endpoint)) return { ...query, ...params };
  if (typeof body === 'object' && body?.constructor === Object) return { ...body, ...params };

  throw new Refusal('invalid_request', [{ field: '', detail: 'The body must be a JSON object' }]);
}

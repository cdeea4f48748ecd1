import { SIGNATURE_HEADER, signRequest, type SigningKey } from '../auth/signing.ts';
import type { Endpoint } from '../endpoint.ts';
import {
  endpointNames,
  endpoints,
  type EndpointName,
  type Endpoints,
  type Input,
  type Output,
} from '../endpoints.ts';
import { send, type Fields } from './send.ts';
import { createAuthoriser, type Session } from './session.ts';

type Arguments<Name extends EndpointName> = Endpoints[Name] extends { signed: unknown }
  ? [input: Input<Name>, key: SigningKey]
  : Record<never, never> extends Input<Name>
    ? [input?: Input<Name>]
    : [input: Input<Name>];

/** A function for each endpoint. Each rejects with a `Refusal` or with `NoAnswer`. */
export type Client = {
  [Name in EndpointName]: (...call: Arguments<Name>) => Promise<Output<Name>>;
};

/** A client belongs to one sign-in. Without a session it serves the endpoints open to anyone. */
export function createClient(baseUrl: string, session?: Session): Client {
  const authorise =
    session && createAuthoriser(session, (refreshToken) => client.refresh({ refreshToken }));

  async function call(name: EndpointName, input: Fields = {}, key?: SigningKey): Promise<unknown> {
    const endpoint: Endpoint = endpoints[name];
    if (!authorise || endpoint.access === 'anyone') return send(baseUrl, endpoint, input);

    const signature = key && { [SIGNATURE_HEADER]: signRequest(key, name, input) };

    return authorise((accessToken) =>
      send(baseUrl, endpoint, input, { ...signature, authorization: `Bearer ${accessToken}` }),
    );
  }

  const calls = endpointNames.map((name) => [name, call.bind(undefined, name)]);
  const client = Object.fromEntries(calls) as Client;

  return client;
}

import type { Parsed, RouteKey, Routes, RouteSpec } from '@hemstund/contract';
import { errorReply, routes } from '@hemstund/contract/schemas';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import type { UserRow } from '../db/schema/people';
import { Refusal } from './refusal';

type Input<Key extends RouteKey> = {
  params: Parsed<Key, 'params'>;
  query: Parsed<Key, 'query'>;
  headers: Parsed<Key, 'headers'>;
  body: Parsed<Key, 'body'>;
  ip: string;
  reply: FastifyReply;
} & (Routes[Key]['access'] extends 'anyone' ? unknown : { user: UserRow; sessionId: string });

type Handler<Key extends RouteKey> = (
  input: Input<Key>,
) => Routes[Key] extends { reply: unknown }
  ? Parsed<Key, 'reply'> | Promise<Parsed<Key, 'reply'>>
  : Promise<void> | Promise<Buffer>;

/** Implements one route of the contract, which supplies its role check, validation and reply shape. */
export type OnRoute = <Key extends RouteKey>(
  key: Key,
  handler: Handler<Key>,
  options?: Pick<RouteShorthandOptions, 'bodyLimit' | 'config' | 'logLevel'>,
) => void;

function checkRole({ session, headers }: FastifyRequest, access: RouteSpec['access']): void {
  if (access === 'anyone') return;
  if (!session) throw new Refusal(headers.authorization ? 'session_expired' : 'not_signed_in');
  if (!access.includes(session.user.role)) throw new Refusal('forbidden');
}

function schemaOf({ access, query, reply, ...parts }: RouteSpec) {
  return {
    ...parts,
    ...(query && { querystring: query }),
    ...(access !== 'anyone' && { description: `For: ${access.join(', ')}.`, security: [{ session: [] }] }),
    response: { ...(reply && { 200: reply }), '4xx': errorReply, '5xx': errorReply },
  };
}

export function createRouter(app: FastifyInstance): OnRoute {
  return (key, handler, options) => {
    const spec: RouteSpec = routes[key];
    const [method = '', url = ''] = key.split(' ');
    app.route({
      ...options,
      method,
      url,
      schema: schemaOf(spec),
      // Before parsing, so that a stranger's body is never read.
      preParsing: async (request) => checkRole(request, spec.access),
      async handler({ params, query, headers, body, ip, session }, reply) {
        reply.header('cache-control', 'no-store');
        // Fastify has by now validated each part against this route's schemas.
        const input: unknown = {
          params,
          query,
          headers,
          body,
          ip,
          reply,
          user: session?.user,
          sessionId: session?.id,
        };
        const result: unknown = await handler(input as Input<typeof key>);
        return result ?? reply.code(204).send();
      },
    });
  };
}

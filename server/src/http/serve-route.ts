import { invalidInput } from '@minha-luz/core/api/refusals';
import {
  type ParsedInput,
  type Route,
  type RouteOutput,
  successStatus,
} from '@minha-luz/core/http/route';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import * as v from 'valibot';

import { faultsOf } from './faults';

export type Exchange<R extends Route> = ParsedInput<R> & {
  request: FastifyRequest;
  reply: FastifyReply;
};

/** Bytes from a cache, or none for a client that has them already. */
export type ReadyAnswer = Buffer | undefined;

export type Answer<R extends Route> = RouteOutput<R> | Promise<RouteOutput<R> | ReadyAnswer>;

function parsePart(schema: v.GenericSchema | undefined, value: unknown): unknown {
  if (!schema) return undefined;
  const result = v.safeParse(schema, value, { abortPipeEarly: true });
  if (!result.success) throw invalidInput({ fields: faultsOf(result.issues) });
  return result.output;
}

/** Serves a declared route: its input is validated, and its answer has the declared form. */
export function serveRoute<R extends Route>(
  fastify: FastifyInstance,
  route: R,
  handler: (exchange: Exchange<R>) => Answer<R>,
  { prefix = '', ...options }: RouteShorthandOptions & { prefix?: string } = {},
): void {
  const status = successStatus(route);
  fastify.route({
    ...options,
    method: route.method,
    url: prefix + route.path,
    bodyLimit: route.maxBodyBytes,
    handler: async (request, reply) => {
      const exchange = {
        params: parsePart(route.params, request.params),
        query: parsePart(route.query, request.query),
        body: parsePart(route.body, request.body),
        request,
        reply,
      };
      reply.code(status);
      if (route.file) reply.type(route.file);
      return handler(exchange as Exchange<R>);
    },
  });
}

import type { Route } from '@minha-luz/core/http/route';
import type { FastifyContextConfig, FastifyInstance, onRequestHookHandler } from 'fastify';

import type { Caller, Sessions } from '../access/sessions';
import type { TokenClaims } from '../access/tokens';
import { type Answer, type Exchange, serveRoute } from './serve-route';

export const API_PREFIX = '/api';

type WithCaller<R extends Route> = R extends { public: true } ? object : { caller: Caller };

interface RouteOptions {
  /** Runs before the input is read, and may answer in the handler's place. */
  onRequest?: onRequestHookHandler[];
  config?: FastifyContextConfig;
}

export interface Api {
  /** For what is not a declared route: pages and sockets. */
  fastify: FastifyInstance;
  routes: readonly Route[];
  /** Unless the route is public, the handler runs only for a live session. */
  handle: <R extends Route>(
    route: R,
    handler: (exchange: Exchange<R> & WithCaller<R>) => Answer<R>,
    options?: RouteOptions,
  ) => void;
  /**
   * For the storm's routes. Only the token's signature has been checked: the handler's one
   * statement must join `LIVE_SESSION` and pass its row to `sessions.admit`.
   */
  handleInOneStatement: <R extends Route>(
    route: R,
    handler: (exchange: Exchange<R> & { claims: TokenClaims }) => Answer<R>,
    options?: RouteOptions,
  ) => void;
}

export function createApi(fastify: FastifyInstance, sessions: Sessions): Api {
  const routes: Route[] = [];
  fastify.decorateRequest('claims', null);

  // Ahead of the body, so that a stranger's upload is never read.
  const readToken: onRequestHookHandler = (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    request.setDecorator('claims', sessions.readBearer(request.headers.authorization));
    done();
  };

  const handleInOneStatement: Api['handleInOneStatement'] = (route, handler, options) => {
    routes.push(route);
    serveRoute(
      fastify,
      route,
      (exchange) =>
        handler(
          Object.assign(exchange, { claims: exchange.request.getDecorator<TokenClaims>('claims') }),
        ),
      { ...options, prefix: API_PREFIX, onRequest: [readToken, ...(options?.onRequest ?? [])] },
    );
  };

  const handle: Api['handle'] = (route, handler, options) => {
    type Given = Parameters<typeof handler>[0];
    if (route.public) {
      routes.push(route);
      serveRoute(fastify, route, (exchange) => handler(exchange as Given), {
        prefix: API_PREFIX,
        ...options,
      });
    } else {
      handleInOneStatement(
        route,
        async (exchange) =>
          handler(Object.assign(exchange, { caller: await sessions.identify(exchange.claims) })),
        options,
      );
    }
  };

  return { fastify, routes, handle, handleInOneStatement };
}

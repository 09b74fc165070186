import * as v from 'valibot';

import { Problem, Refusal } from './refusal';
import type { Route, RouteInput, RouteOutput } from './route';

export interface HttpRequest {
  route: Route;
  /** The path and query, to follow the API's base address. */
  target: string;
  headers: Record<string, string>;
  body: string | undefined;
}

export interface HttpResponse {
  status: number;
  headers: { get: (name: string) => string | null };
  json: () => Promise<unknown>;
  arrayBuffer: () => Promise<ArrayBuffer>;
}

export type Call = <R extends Route>(
  route: R,
  ...input: keyof RouteInput<R> extends never ? [] : [RouteInput<R>]
) => Promise<RouteOutput<R>>;

/**
 * Sends the request and hands the response to `read`. Reading happens inside, so that the
 * transport's time limit and its idea of failure cover the body too.
 */
export type Transport = (
  request: HttpRequest,
  read: (response: HttpResponse) => Promise<unknown>,
) => Promise<unknown>;

/** Null is absent too: it is what a missing cursor becomes in a cache stored as JSON. */
type Values = Record<string, string | number | null | undefined>;

interface AnyInput {
  params?: Values;
  query?: Values;
  body?: unknown;
}

export function targetOf(route: Route, { params = {}, query = {} }: AnyInput): string {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined || value === null ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

async function readAnswer(route: Route, response: HttpResponse): Promise<unknown> {
  const mediaType = response.headers.get('content-type') ?? '';
  if (mediaType.startsWith('application/problem+json')) {
    const { code, status, title, ...data } = v.parse(Problem, await response.json());
    throw new Refusal(code, status, data, title);
  }
  // A proxy's error page and a captive portal's sign-in page both end here.
  if (response.status >= 300 || !mediaType.startsWith(route.file ?? '')) {
    throw new Error(`${route.method} ${route.path} answered ${response.status} ${mediaType}`);
  }
  if (route.file) return new Uint8Array(await response.arrayBuffer());
  return route.response && v.parse(route.response, await response.json());
}

/** A typed client whose answers are checked against the route. A refusal is thrown. */
export function createClient(transport: Transport): Call {
  const call = (route: Route, input: AnyInput = {}): Promise<unknown> =>
    transport(
      {
        route,
        target: targetOf(route, input),
        headers: route.body ? { 'content-type': 'application/json' } : {},
        body: route.body && JSON.stringify(input.body),
      },
      (response) => readAnswer(route, response),
    );
  return call as Call;
}

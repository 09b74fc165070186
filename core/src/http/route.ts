import type * as v from 'valibot';

import type { RefusalDescription } from './refusal';

/** One declaration gives the server's validation, the OpenAPI document and the typed client. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  /** Sign-in is required unless a route opts out here. */
  public?: true;
  params?: v.ObjectSchema<v.ObjectEntries, undefined>;
  query?: v.ObjectSchema<v.ObjectEntries, undefined>;
  body?: v.GenericSchema;
  /** For a body that may be larger than the server's usual limit. */
  maxBodyBytes?: number;
  /** The JSON answer. Without this or `file`, the answer is empty. */
  response?: v.GenericSchema;
  /** The media type of an answer that is a file. */
  file?: string;
  /** For work that is accepted now and done later. */
  status?: 202;
  refusals?: readonly RefusalDescription[];
}

export function defineRoute<const R extends Route>(route: R): R {
  return route;
}

export function successStatus(route: Route): number {
  return route.status ?? (route.response || route.file ? 200 : 204);
}

type PartOf<R extends Route> = keyof R & ('params' | 'query' | 'body');

/** What a client passes. */
export type RouteInput<R extends Route> = {
  [Part in PartOf<R>]: R[Part] extends v.GenericSchema ? v.InferInput<R[Part]> : never;
};

/** What a handler receives, after validation. */
export type ParsedInput<R extends Route> = {
  [Part in PartOf<R>]: R[Part] extends v.GenericSchema ? v.InferOutput<R[Part]> : never;
};

export type RouteOutput<R extends Route> = R extends { response: v.GenericSchema }
  ? v.InferOutput<R['response']>
  : R extends { file: string }
    ? Uint8Array
    : // eslint-disable-next-line @typescript-eslint/no-invalid-void-type -- a handler's return type
      void;

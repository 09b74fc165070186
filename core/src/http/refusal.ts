import * as v from 'valibot';

/** An expected "no". It travels as an RFC 9457 problem, and the app words it by its code. */
export class Refusal<Data extends object = object> extends Error {
  constructor(
    readonly code: string,
    readonly status: number,
    readonly data: Data,
    title: string,
  ) {
    super(title);
  }

  toProblem(): object {
    return { title: this.message, status: this.status, code: this.code, ...this.data };
  }
}

export const Problem = v.looseObject({ title: v.string(), status: v.number(), code: v.string() });

export interface RefusalDescription {
  code: string;
  status: number;
  title: string;
}

export interface RefusalKind<Data extends object> extends RefusalDescription {
  (...data: object extends Data ? [] : [Data]): Refusal<Data>;
  matches: (error: unknown) => error is Refusal<Data>;
}

type DataOf<Entries extends v.ObjectEntries> = v.InferOutput<v.ObjectSchema<Entries, undefined>>;

/** The server throws `kind(data)`, and the app asks `kind.matches(error)`. */
export function defineRefusal(code: string, status: number, title: string): RefusalKind<object>;
export function defineRefusal<Entries extends v.ObjectEntries>(
  code: string,
  status: number,
  title: string,
  entries: Entries,
): RefusalKind<DataOf<Entries>>;
export function defineRefusal(
  code: string,
  status: number,
  title: string,
  entries: v.ObjectEntries = {},
): RefusalKind<object> {
  const Data = v.object(entries);
  const create = (data: object = {}): Refusal => new Refusal(code, status, data, title);
  const matches = (error: unknown): error is Refusal =>
    error instanceof Refusal && error.code === code && v.is(Data, error.data);
  return Object.assign(create, { code, status, title, matches });
}

import { utilityUnavailable } from '@minha-luz/core/api/refusals';
import type { RefusalKind } from '@minha-luz/core/http/refusal';
import { Change } from '@minha-luz/core/utility/records';
import * as v from 'valibot';

import { faultsOf } from '../../http/faults';

/** Each rule of the contract, with the trial that throws if it is broken. */
export type Checks = Record<string, () => Promise<unknown>>;

export function insist(holds: unknown, otherwise: string): asserts holds {
  if (!holds) throw new Error(otherwise);
}

/** Fields and codes, never values: a report gets passed around, and the data is customers'. */
function listFaults(issues: readonly v.BaseIssue<unknown>[]): string {
  return faultsOf(issues)
    .map(({ field, code }) => `${field || 'the whole'}: ${code}`)
    .join(', ');
}

export function explain(error: unknown): string {
  if (v.isValiError(error)) return `The answer has the wrong form (${listFaults(error.issues)})`;
  if (error instanceof SyntaxError) return 'The answer is not JSON';
  if (!(error instanceof Error)) return String(error);
  if (['AbortError', 'TimeoutError'].includes(error.name)) return 'No answer came in time';
  if (error.cause) return explain(error.cause);
  return 'code' in error ? `${error.message} (${String(error.code)})` : error.message;
}

/** The entries as changes, if all are valid and, where kinds are given, of those kinds. */
export function validChanges(entries: unknown[], ...kinds: Change['kind'][]): Change[] {
  return entries.map((entry, index) => {
    const result = v.safeParse(Change, entry, { abortPipeEarly: true });
    insist(result.success, `changes[${index}] is not valid (${listFaults(result.issues ?? [])})`);
    const { kind } = result.output;
    insist(kinds.length === 0 || kinds.includes(kind), `changes[${index}] is a ${kind}`);
    return result.output;
  });
}

export async function insistOnRefusal(
  call: Promise<unknown>,
  kind: RefusalKind<object>,
): Promise<void> {
  const wanted = `It should be a ${kind.status} problem with the code ${kind.code}`;
  try {
    await call;
  } catch (error) {
    insist(!utilityUnavailable.matches(error), `${explain(error)}. ${wanted}`);
    return;
  }
  throw new Error(`The call succeeded. ${wanted}`);
}

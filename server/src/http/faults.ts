import * as v from 'valibot';

const MAX_FAULTS = 20;

export interface Fault {
  field: string;
  code: string;
}

/** Only the field and a code. Valibot's own messages quote the input, which may be a password. */
export function faultsOf(issues: readonly v.BaseIssue<unknown>[]): Fault[] {
  return issues.slice(0, MAX_FAULTS).map((issue) => ({
    field: v.getDotPath(issue) ?? '',
    code: /^[a-z_]+$/.test(issue.message)
      ? issue.message
      : issue.input === undefined
        ? 'required'
        : 'invalid',
  }));
}

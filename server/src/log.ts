import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';
import * as v from 'valibot';

import { faultsOf } from './http/faults';

/** Keeps what helps to find a bug, and leaves out the fields in which libraries quote the data. */
function describeError(error: unknown): object {
  if (v.isValiError(error)) return { type: error.name, faults: faultsOf(error.issues) };
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

export function createLog(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}

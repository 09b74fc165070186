import pino, { type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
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

/** A system call for each line would cost a tenth of a request. */
function bufferedOutput(): DestinationStream {
  const output = pino.destination({ sync: true, minLength: 4096, periodicFlush: 100 });
  process.once('exit', () => output.flushSync());
  return output;
}

export function createLog(level: LevelWithSilent, destination = bufferedOutput()): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}

import { isDatabaseUnreachable } from './unreachable';

/** A busy process has few turns, and each must be able to clear what arrived during the last. */
const MAX_BATCH = 512;
/** More than this are shared out, so that one part is answered while the database has the other. */
const SPLIT_ABOVE = 64;
/** This many do not wait for the turn to end, which in a flood can take seconds. */
const CROWD = 192;
/** More would let the reads, between them, hold every connection that a report could use. */
const MAX_IN_FLIGHT = 2;

interface Waiting<Input, Output> {
  input: Input;
  resolve: (output: Output | undefined) => void;
  reject: (error: unknown) => void;
}

/** Puts rows where `with ordinality` says that their inputs were. An input may have none. */
export function byOrdinal<Row extends { ordinal: number }>({ rows }: { rows: Row[] }): Row[] {
  const outputs: Row[] = [];
  for (const row of rows) outputs[row.ordinal - 1] = row;
  return outputs;
}

/**
 * Lets the calls of one event-loop turn share one statement, which is most of what makes the
 * storm's routes cheap. No timer is involved, so a lone call waits for nobody.
 *
 * `run` gives its outputs, if it has any, in the order of its inputs. Inputs with the same `keyOf`
 * never share a statement. If the database refuses a statement, each of its inputs is tried alone,
 * so that none fails for another's sake.
 */
export function coalesce<Input, Output>(
  run: (inputs: Input[]) => Promise<Output[]> | Promise<void>,
  keyOf?: (input: Input) => string,
): (input: Input) => Promise<Output | undefined> {
  let queue: Waiting<Input, Output>[] = [];
  let inFlight = 0;

  function takeBatch(): Waiting<Input, Output>[] {
    const share = Math.ceil(queue.length / (MAX_IN_FLIGHT - inFlight));
    const size = Math.min(Math.max(share, SPLIT_ABOVE), MAX_BATCH);
    if (!keyOf) return queue.splice(0, size);
    const batch = new Map<string, Waiting<Input, Output>>();
    queue = queue.filter((waiting) => {
      if (batch.size === size || batch.has(keyOf(waiting.input))) return true;
      batch.set(keyOf(waiting.input), waiting);
      return false;
    });
    return [...batch.values()];
  }

  async function answer(batch: Waiting<Input, Output>[]): Promise<void> {
    try {
      const outputs = await run(batch.map(({ input }) => input));
      for (const [index, { resolve }] of batch.entries()) resolve(outputs?.[index]);
    } catch (error) {
      if (batch.length === 1 || isDatabaseUnreachable(error as Error)) {
        for (const { reject } of batch) reject(error);
      } else {
        await Promise.all(batch.map((waiting) => answer([waiting])));
      }
    }
  }

  function flush(): void {
    while (queue.length > 0 && inFlight < MAX_IN_FLIGHT) {
      const batch = takeBatch();
      inFlight++;
      void answer(batch).then(() => {
        inFlight--;
        if (queue.length > 0) setImmediate(flush);
      });
    }
  }

  return (input) =>
    new Promise((resolve, reject) => {
      const waiting = queue.push({ input, resolve, reject });
      if (waiting === 1) setImmediate(flush);
      else if (waiting >= CROWD) flush();
    });
}

const MAX_BATCH = 64;
const MAX_IN_FLIGHT = 2;

interface Waiting<Input, Output> {
  input: Input;
  resolve: (output: Output | undefined) => void;
  reject: (error: unknown) => void;
}

/**
 * Lets the calls of one event-loop turn share one statement, which is most of what makes the
 * storm's routes cheap. No timer is involved, so a lone call waits for nobody.
 *
 * `run` answers with at most one row for each input, whose `ordinal` counts from 1 as PostgreSQL's
 * `with ordinality` does. Inputs with the same `keyOf` never share a statement. If a statement
 * fails, each of its inputs is tried alone, so that none fails for another's sake.
 */
export function coalesce<Input, Output extends { ordinal: number }>(
  run: (inputs: Input[]) => Promise<Output[]>,
  keyOf?: (input: Input) => string,
): (input: Input) => Promise<Output | undefined> {
  let queue: Waiting<Input, Output>[] = [];
  let inFlight = 0;

  function takeBatch(): Waiting<Input, Output>[] {
    if (!keyOf) return queue.splice(0, MAX_BATCH);
    const batch = new Map<string, Waiting<Input, Output>>();
    queue = queue.filter((waiting) => {
      if (batch.size === MAX_BATCH || batch.has(keyOf(waiting.input))) return true;
      batch.set(keyOf(waiting.input), waiting);
      return false;
    });
    return [...batch.values()];
  }

  async function answer(batch: Waiting<Input, Output>[]): Promise<void> {
    try {
      const rows = await run(batch.map(({ input }) => input));
      const rowAt = new Map(rows.map((row) => [row.ordinal, row]));
      for (const [index, { resolve }] of batch.entries()) resolve(rowAt.get(index + 1));
    } catch (error) {
      if (batch.length === 1) batch[0]?.reject(error);
      else await Promise.all(batch.map((waiting) => answer([waiting])));
    }
  }

  function flush(): void {
    while (queue.length > 0 && inFlight < MAX_IN_FLIGHT) {
      inFlight++;
      void answer(takeBatch()).then(() => {
        inFlight--;
        if (queue.length > 0) setImmediate(flush);
      });
    }
  }

  return (input) =>
    new Promise((resolve, reject) => {
      if (queue.push({ input, resolve, reject }) === 1) setImmediate(flush);
    });
}

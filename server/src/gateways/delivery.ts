import { setTimeout as sleep } from 'node:timers/promises';

import type { Logger } from 'pino';

// What becomes of a mail or an SMS that its gateway does not take.

/** When more addresses than this fail together, the fault is the gateway's and not theirs. */
const FEW_ADDRESSES = 3;
const THROTTLED_PAUSE_MS = 1000;
/** Then it gives way, in case every one of its addresses is at fault after all. */
const MAX_REFUSALS_OF_A_BATCH = 10;

interface Addressed {
  to: string;
}

export interface Gateway<Message extends Addressed> {
  send: (message: Message) => Promise<void>;
}

/** The gateway is up, and turned this message away. Its own words would quote the address. */
export class MessageRefused extends Error {}

/** It will never take one for this recipient, so trying again is useless. */
export class RecipientRefused extends MessageRefused {}

function dropOrRethrow(error: unknown, log: Logger): void {
  if (!(error instanceof RecipientRefused)) throw error;
  log.warn({ reason: error.message }, 'A message was dropped');
}

/** For a job, which is retried when it fails. A message that can never arrive is dropped. */
export function sendOrDrop<Message extends Addressed>(
  gateway: Gateway<Message>,
  message: Message,
  log: Logger,
): Promise<void> {
  return gateway.send(message).catch((error: unknown) => dropOrRethrow(error, log));
}

interface Round<Message> {
  taken: number;
  failures: { message: Message; error: unknown }[];
}

async function sendRound<Message extends Addressed>(
  gateway: Gateway<Message>,
  messages: Message[],
  log: Logger,
): Promise<Round<Message>> {
  const round: Round<Message> = { taken: 0, failures: [] };
  const sending = messages.map((message) =>
    gateway
      .send(message)
      .then(() => round.taken++)
      .catch((error: unknown) => dropOrRethrow(error, log))
      .catch((error: unknown) => round.failures.push({ message, error })),
  );
  await Promise.all(sending);
  return round;
}

function unsentIn<Message>({ failures }: Round<Message>): Message[] {
  return failures.map(({ message }) => message);
}

function failedForMany(round: Round<Addressed>): boolean {
  return new Set(unsentIn(round).map(({ to }) => to)).size > FEW_ADDRESSES;
}

/** The failure that speaks for the gateway, when it took none of a round. */
function faultIn(round: Round<Addressed>): { error: unknown } | undefined {
  if (round.taken > 0) return undefined;
  const unanswered = round.failures.find(({ error }) => !(error instanceof MessageRefused));
  return unanswered ?? (failedForMany(round) ? round.failures[0] : undefined);
}

type SendBatch<Message> = (batch: Message[], stopping: AbortSignal) => Promise<Message[]>;

/**
 * Sends at whatever pace the gateway allows, and gives the stragglers, for the job queue. While the
 * gateway is down or refuses everyone, it throws: the sender keeps its place, and makes few jobs.
 */
export function createBatchSender<Message extends Addressed>(
  gateway: Gateway<Message>,
  log: Logger,
): SendBatch<Message> {
  let refusedInARow = 0;

  return async (batch, stopping) => {
    let round = await sendRound(gateway, batch, log);
    const fault = faultIn(round);
    if (fault && !(fault.error instanceof MessageRefused)) throw fault.error;
    if (fault && ++refusedInARow < MAX_REFUSALS_OF_A_BATCH) throw fault.error;
    refusedInARow = 0;

    while (failedForMany(round) && round.taken > 0 && !stopping.aborted) {
      await sleep(THROTTLED_PAUSE_MS);
      round = await sendRound(gateway, unsentIn(round), log);
    }
    return unsentIn(round);
  };
}

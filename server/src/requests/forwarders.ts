import type { Call } from '@minha-luz/core/http/client';

import type { Loop, NextStep } from '../background/loops';
import type { Context } from '../context';
import { anyOf } from '../db/database';
import { deliver, type Outgoing, readOutgoing, type RequestQuery } from './outbox';
import { PRIORITY } from './priority';
import { takeTurns, turnAway } from './take-turns';

interface Lane {
  name: string;
  priorities: [from: number, to: number];
  maxBatchSize: number;
}

// Two lanes, so that an outage report never waits behind an upload.
const LANES: Lane[] = [
  { name: 'forward-outages', priorities: [PRIORITY.hazard, PRIORITY.outage], maxBatchSize: 500 },
  {
    name: 'forward-letters',
    priorities: [PRIORITY.paymentNotice, PRIORITY.other],
    maxBatchSize: 4,
  },
];

/** Less than double, or every other batch would be of the size that has just timed out. */
const GROWTH = 1.5;
/** With fewer, a utility that drops every other call would shrink the batches to nothing. */
const TRIES = 3;

/**
 * No failure says whether the utility is down, the batch too large, or one note disliked by a
 * firewall. So any that lasts halves the batch, until it passes or is down to the head of the lane.
 */
function laneForwarder(ctx: Context, { name, priorities: [from, to], maxBatchSize }: Lane): Loop {
  let batchSize = maxBatchSize;
  let failures = 0;
  let failedWitnesses: string[] = [];

  const readLane = (choose: (lane: RequestQuery) => RequestQuery): Promise<Outgoing[]> =>
    readOutgoing(ctx.db, (requests) =>
      choose(requests)
        .where('state', '=', 'queued')
        .where('turnedAwayAt', 'is', null)
        .where((where) => where.between('priority', from, to)),
    );

  const failureOf = (call: Call, batch: Outgoing[]): Promise<Error | undefined> =>
    deliver(ctx, call, batch).then(
      () => undefined,
      (error: unknown) => error as Error,
    );

  /** Whether the utility takes some other request, a witness. Each has a turn, the last first. */
  async function takesAnother(call: Call, head: Outgoing): Promise<boolean> {
    const tried = anyOf([head.requestId, ...failedWitnesses]);
    const [witness] = await readLane((lane) =>
      lane
        .where((where) => where.not(where('requestId', '=', tried)))
        .orderBy('priority', 'desc')
        .orderBy('createdAt', 'desc')
        .limit(1),
    );
    if (witness && !(await failureOf(call, [witness]))) return true;
    failedWitnesses = witness ? [...failedWitnesses, witness.requestId] : [];
    return false;
  }

  async function step(stopping: AbortSignal): Promise<NextStep> {
    const call = ctx.utility.inBackground(stopping);
    const batch = await readLane((lane) =>
      lane.orderBy('priority').orderBy('createdAt').limit(batchSize),
    );
    const [head] = batch;
    if (!head) return 'whenWoken';

    const failure = await failureOf(call, batch);
    if (!failure) {
      const wasFull = batch.length === batchSize;
      batchSize = Math.min(maxBatchSize, Math.ceil(batchSize * GROWTH));
      failures = 0;
      failedWitnesses = [];
      return wasFull ? 'now' : 'soon';
    }
    if (++failures < TRIES) return 'now';

    failures = 0;
    batchSize = Math.ceil(batch.length / 2);
    if (batch.length === 1) {
      // The head loses its place only by failing both before and after another has passed. An
      // outage therefore leaves the lane in its order, with the hazards first.
      if (!(await takesAnother(call, head))) throw failure;
      if (await failureOf(call, batch)) await turnAway(ctx, head);
    }
    ctx.log.warn({ err: failure, loop: name, requests: batch.length }, 'A batch failed');
    return 'now';
  }

  return { name, pauseMs: 250, step };
}

/** What left its lane is tried until the utility has it. Each priority has a line of its own. */
function turnedAwayForwarder(ctx: Context): Loop {
  return {
    name: 'forward-turned-away',
    pauseMs: 1000,
    async step(stopping) {
      const call = ctx.utility.inBackground(stopping);
      const next = await readOutgoing(ctx.db, (requests) =>
        requests
          .distinctOn('priority')
          .where('state', '=', 'queued')
          .where('turnedAwayAt', 'is not', null)
          .orderBy('priority')
          .orderBy('turnedAwayAt'),
      );
      await takeTurns(ctx, next, (request) => deliver(ctx, call, [request]));
      return next.length > 0 ? 'now' : 'whenWoken';
    },
  };
}

export function forwarders(ctx: Context): Loop[] {
  return [...LANES.map((lane) => laneForwarder(ctx, lane)), turnedAwayForwarder(ctx)];
}

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { reportOutage } from '@minha-luz/core/api/outages';
import { runLoop, takeStep } from '@minha-luz/server/background/loops';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createLatch } from '../support/meddling';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const { workerPool, background, log } = world.ctx;

const loopOf = (step) => ({ name: 'sample', pauseMs: 1, step });
const eventually = (read) => expect.poll(read, { timeout: 30_000 });

function stepOnAnotherCopy(step, leaseMs?: number) {
  return takeStep(workerPool, loopOf(step), new AbortController().signal, leaseMs);
}

/** A loop that never finds work. `rested` waits until it has let twenty pauses go by. */
function startIdleLoop({ longestSleepMs = Infinity } = {}) {
  const stopping = new AbortController();
  const step = vi.fn(async () => 'whenWoken');
  const wakings = vi.fn(() => 0);
  const surroundings = { locks: workerPool, stopping: stopping.signal, wakings, log };
  const running = runLoop(loopOf(step), surroundings, longestSleepMs);
  onTestFinished(() => {
    stopping.abort();
    return running;
  });
  return {
    step,
    wake: () => void wakings.mockReturnValue(wakings() + 1),
    rested() {
      wakings.mockClear();
      return eventually(() => wakings.mock.calls.length).toBeGreaterThan(20);
    },
  };
}

test('a loop with nothing to do takes one more step for each time it is woken', async () => {
  const { step, wake, rested } = startIdleLoop();
  await rested();
  expect(step).toHaveBeenCalledTimes(1);

  // Work that is committed while a step is under way may have come too late for it.
  step.mockImplementationOnce(async () => {
    wake();
    return 'whenWoken';
  });
  wake();
  await rested();
  expect(step).toHaveBeenCalledTimes(3);
});

test('a loop that nobody wakes still looks for what a dead copy left', async () => {
  const { step } = startIdleLoop({ longestSleepMs: 50 });
  await eventually(() => step.mock.calls.length).toBeGreaterThan(1);
});

test("a loop that meets another copy's step takes its own afterwards, unwoken", async () => {
  const [begun, ended] = [createLatch(), createLatch()];
  const other = stepOnAnotherCopy(() => {
    begun.open();
    return ended.opened;
  });
  await begun.opened;
  const { step, rested } = startIdleLoop();
  await rested();
  expect(step).not.toHaveBeenCalled();

  ended.open();
  await other;
  await rested();
  expect(step).toHaveBeenCalledTimes(1);
});

test('a report and news from the utility wake the loops, and a quiet feed does not', async () => {
  const { call, unit, bills } = await world.customer({ billing: { unpaid: 1 } });
  await world.drain();
  const wake = vi.spyOn(background, 'wake');
  onTestFinished(() => wake.mockRestore());

  await world.drain();
  expect(wake).toHaveBeenCalledTimes(0);

  world.utility.office.payBill(bills[0].id);
  await world.drain();
  expect(wake).toHaveBeenCalledTimes(1);

  const body = { requestId: randomUUID(), kind: 'hazard' };
  await call(reportOutage, { params: { id: unit.id }, body });
  expect(wake).toHaveBeenCalledTimes(2);
});

test('a copy that freezes in the middle of a step loses the loop to another', async () => {
  const [frozen, thawed] = [createLatch(), createLatch()];
  const acquired = once(workerPool, 'acquire');

  const first = stepOnAnotherCopy(async () => {
    const [client] = await acquired;
    // One heartbeat gets through, and then no more.
    await once(client, 'drain');
    client.connection.stream.cork();
    frozen.open();
    await thawed.opened;
  }, 1500);
  await frozen.opened;

  await eventually(() => stepOnAnotherCopy(async () => 'now')).toBe('now');
  thawed.open();
  await first;
});

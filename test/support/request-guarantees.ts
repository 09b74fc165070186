import { randomUUID } from 'node:crypto';

import { listProtocols, type Receipt } from '@minha-luz/core/api/protocols';
import type { Call } from '@minha-luz/core/http/client';
import { MINUTE_MS } from '@minha-luz/core/time/days';
import { describe, expect, test } from 'vitest';

import { refusalOf } from './client';
import type { World } from './world';

interface RequestUnderTest<Customer> {
  /** False for a request that only has to arrive. */
  utilityDecides: boolean;
  /** A new customer who may make the request. */
  customer: () => Promise<Customer>;
  send: (customer: Customer, requestId: string) => Promise<Receipt>;
  /** The same kind of request with other input, which would be just as acceptable. */
  sendOther: (customer: Customer, requestId: string) => Promise<Receipt>;
  /** Whether a rule lets only one of those two pass. */
  onceOnly?: boolean;
}

const protocolsOf = async ({ call }) => (await call(listProtocols, { query: {} })).protocols;

/** What the utility has acted on for this customer. */
const arrivalsOf = (world, { taxId }) =>
  world.utility.ledger.state.requests.filter(({ customer }) => customer.taxId === taxId);

/** The mailer is paced, so with other protocols waiting it may take several turns. */
async function mailsAbout(world, number) {
  await world.drain();
  return world.inbox.messages.filter(({ subject }) => subject.startsWith(`Protocolo ${number}:`));
}

function testRepeats(world, { customer, send, sendOther, onceOnly }) {
  test('twenty identical submissions at once make one protocol, e-mailed once', async () => {
    const ana = await customer();
    const requestId = randomUUID();
    const receipts = await Promise.all(Array.from({ length: 20 }, () => send(ana, requestId)));
    await world.drain();

    const { number } = receipts[0].protocol;
    expect(receipts).toEqual(Array(20).fill(receipts[0]));
    expect(await protocolsOf(ana)).toMatchObject([{ number }]);
    expect(arrivalsOf(world, ana)).toMatchObject([{ protocolNumber: number }]);
    await expect.poll(() => mailsAbout(world, number), { timeout: 30_000 }).toHaveLength(1);
  });

  test('the same id with other input is a conflict', async () => {
    const ana = await customer();
    const requestId = randomUUID();
    await send(ana, requestId);
    expect(await refusalOf(sendOther(ana, requestId))).toEqual({
      status: 409,
      code: 'request_id_reused',
    });
  });

  if (!onceOnly) return;
  test('of different requests that race, only one passes', async () => {
    const ana = await customer();
    const results = await Promise.allSettled(
      Array.from({ length: 10 }, (_, index) => (index % 2 ? send : sendOther)(ana, randomUUID())),
    );
    await world.drain();

    const refusals = results.flatMap(({ reason }) => reason?.status ?? []);
    expect(refusals).toEqual(Array(9).fill(409));
    expect(await protocolsOf(ana)).toHaveLength(1);
    expect(arrivalsOf(world, ana)).toHaveLength(1);
  });
}

function testDecisions(world, { customer, send }) {
  async function failWhile(availability) {
    const [ana, requestId] = [await customer(), randomUUID()];
    world.utility.availability = availability;
    const refusal = await refusalOf(send(ana, requestId));
    expect(refusal).toEqual({ status: 503, code: 'utility_unavailable' });
    world.utility.availability = 'up';
    return { ana, requestId };
  }

  async function leaveUnretried() {
    world.clock.advance(5 * MINUTE_MS);
    await world.drain();
  }

  test('a slow utility gives 503, and the retry takes effect once', async () => {
    const { ana, requestId } = await failWhile('slow');
    // The feed brings the first attempt's effect, which must not turn the rules against the retry.
    await world.drain();
    const { number } = (await send(ana, requestId)).protocol;

    expect(await protocolsOf(ana)).toMatchObject([
      { number, requests: [{ delivery: 'delivered' }] },
    ]);
    expect(arrivalsOf(world, ana)).toMatchObject([{ protocolNumber: number }]);
  });

  test('never retried, a request that got through shows as received', async () => {
    const { ana } = await failWhile('garbled');
    await leaveUnretried();

    const [protocol] = await protocolsOf(ana);
    const atUtility = world.utility.ledger.find('protocol', protocol.number);
    expect(protocol.status).toBe(atUtility?.status ?? 'open');
    expect(protocol.requests).toMatchObject([{ delivery: 'delivered' }]);
    expect(arrivalsOf(world, ana)).toHaveLength(1);
  });

  test('never retried, a request that did not get through shows as lost', async () => {
    const { ana } = await failWhile('down');
    await leaveUnretried();

    expect(await protocolsOf(ana)).toMatchObject([
      { status: 'rejected', requests: [{ delivery: 'lost' }] },
    ]);
    expect(arrivalsOf(world, ana)).toEqual([]);
  });
}

function testForwarding(world, { customer, send }) {
  test('with the utility down it gets its protocol at once, and arrives once later', async () => {
    const ana = await customer();
    world.utility.availability = 'down';
    const { number } = (await send(ana, randomUUID())).protocol;
    await world.drain();
    expect(await protocolsOf(ana)).toMatchObject([{ requests: [{ delivery: 'waiting' }] }]);

    for (const availability of ['garbled', 'up']) {
      world.utility.availability = availability;
      await world.drain();
    }
    expect(await protocolsOf(ana)).toMatchObject([{ requests: [{ delivery: 'delivered' }] }]);
    expect(arrivalsOf(world, ana)).toMatchObject([{ protocolNumber: number }]);
  });
}

/**
 * What every type of request promises. Give the world a short `utilityTimeoutMs`, or the test of a
 * slow utility waits the whole ten seconds.
 */
export function testRequestGuarantees<Customer extends { call: Call; taxId: string }>(
  world: World,
  request: RequestUnderTest<Customer>,
) {
  describe('like every request', () => {
    testRepeats(world, request);
    if (request.utilityDecides) testDecisions(world, request);
    else testForwarding(world, request);
  });
}

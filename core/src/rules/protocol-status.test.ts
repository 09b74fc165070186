import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';

import type { Protocol } from '../api/protocols';
import { addMs, HOUR_MS } from '../time/days';
import { RequestDetails } from '../utility/requests';
import { hasUndeliveredHazard, isLate } from './protocol-status';

const SEEDED = { seed: 403, numRuns: 500 };

type Request = Protocol['requests'][number];

const OPENED_AT = new Date('2026-12-31T12:00:00Z');

const laterInstant = fc.nat(24).map((hours) => addMs(OPENED_AT, hours * HOUR_MS));
const openStatus = fc.constantFrom('open', 'in_progress');
const closedStatus = fc.constantFrom('done', 'rejected');

function protocolOf(
  deadline: Date | null,
  history: [Protocol['status'], Date][],
): Parameters<typeof isLate>[0] {
  const events = history.map(([status, at]) => ({ status, at: at.toISOString(), note: null }));
  return {
    status: events.at(-1)?.status ?? 'open',
    deadline: deadline?.toISOString() ?? null,
    events,
  };
}

test('an open protocol turns late just after its deadline, and without one never does', () => {
  fc.assert(
    fc.property(laterInstant, openStatus, fc.integer({ min: 1 }), (deadline, status, ms) => {
      const protocol = protocolOf(deadline, [[status, OPENED_AT]]);
      const around = [-ms, 0, ms].map((offset) => isLate(protocol, addMs(deadline, offset)));
      expect(around).toEqual([false, false, true]);
      expect(isLate({ ...protocol, deadline: null }, addMs(deadline, ms))).toBe(false);
    }),
    SEEDED,
  );
});

test('closing a protocol keeps, for good, whether it was late at that moment', () => {
  const closing = fc.tuple(closedStatus, laterInstant);
  fc.assert(
    fc.property(fc.option(laterInstant), closing, fc.nat(), (deadline, [status, at], sinceMs) => {
      const open = protocolOf(deadline, [['open', OPENED_AT]]);
      const closed = protocolOf(deadline, [
        ['open', OPENED_AT],
        [status, at],
      ]);
      expect(isLate(closed, addMs(at, sinceMs))).toBe(isLate(open, at));
    }),
    SEEDED,
  );
});

test('a customer is told to phone until the hazard itself arrives, whatever became of their other reports', () => {
  const reportOf = (...kinds: ('house' | 'area' | 'hazard')[]): fc.Arbitrary<Request> =>
    fc.record({
      createdAt: fc.constant(OPENED_AT.toISOString()),
      delivery: fc.constantFrom('waiting', 'delivered', 'lost'),
      details: fc
        .constantFrom(...kinds)
        .map((kind) => v.parse(RequestDetails, { type: 'outage', kind, note: '' })),
    });
  const others = fc.array(reportOf('house', 'area'), { maxLength: 3 });
  fc.assert(
    fc.property(others, reportOf('hazard'), others, (earlier, hazard, later) => {
      expect(hasUndeliveredHazard({ requests: [...earlier, ...later] })).toBe(false);
      expect(hasUndeliveredHazard({ requests: [...earlier, hazard, ...later] })).toBe(
        hazard.delivery !== 'delivered',
      );
    }),
    SEEDED,
  );
});

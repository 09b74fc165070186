import { expect, test } from 'vitest';

import { CHECK_EVERY_MS, LoadGauge, SHED } from './load-gauge';

/** Plays traffic at a gauge, and gives the share of each rank that it shed. */
function createTraffic() {
  const gauge = new LoadGauge(({ waiting }) => waiting, 0);
  let nowMs = 0;
  return ({ forMs, gapMs = CHECK_EVERY_MS, perSecond = 3000, waiting = () => false }) => {
    const sent = { first: [], last: [], never: [] };
    for (const endMs = nowMs + forMs; nowMs < endMs; gauge.check((nowMs += gapMs))) {
      for (let count = 0; count < (perSecond * gapMs) / 1000; count += 3) {
        for (const name in sent) {
          sent[name].push(gauge.admits({ waiting: waiting(nowMs) }, () => SHED[name]));
        }
      }
    }
    const shedOf = (admitted) => admitted.filter((yes) => !yes).length / admitted.length;
    return { first: shedOf(sent.first), last: shedOf(sent.last), never: shedOf(sent.never) };
  };
}

const NOTHING = { first: 0, last: 0, never: 0 };

test.each([
  ['processor', { gapMs: 250 }],
  ['database', { waiting: () => true }],
])('when the %s is the limit, the last rank goes last, and all come back', (_, strain) => {
  const play = createTraffic();
  expect(play({ forMs: 1500, ...strain })).toEqual(NOTHING);

  const early = play({ forMs: 2000, ...strain });
  expect(early.first).toBeGreaterThan(0);
  expect(early.last).toBe(0);

  play({ forMs: 5000, ...strain });
  const worst = play({ forMs: 5000, ...strain });
  expect(worst).toEqual({ first: 1, last: expect.closeTo(0.9, 1), never: 0 });

  play({ forMs: 6000 });
  expect(play({ forMs: 5000 })).toEqual(NOTHING);
});

test('one long pause sheds nothing', () => {
  const play = createTraffic();
  play({ forMs: 20_000, gapMs: 20_000 });
  expect(play({ forMs: 5000 })).toEqual(NOTHING);
});

test('a slow machine with few customers sheds nothing', () => {
  const slow = { forMs: 60_000, gapMs: 400, perSecond: 50, waiting: () => true };
  expect(createTraffic()(slow)).toEqual(NOTHING);
});

test('a few requests that wait for the utility shed nothing', () => {
  const waiting = (nowMs) => nowMs % 250 === 0;
  expect(createTraffic()({ forMs: 60_000, waiting })).toEqual(NOTHING);
});

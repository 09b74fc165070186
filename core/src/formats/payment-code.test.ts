import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';

import { barcodeDrawing } from './code-drawings';
import { barsFromLine, PaymentLine, paymentLineGroups } from './payment-code';

const SEEDED = { seed: 44, numRuns: 500 };

const digits = (count) => fc.stringMatching(new RegExp(`^\\d{${count}}$`));

/** All ten candidates for the general check digit of a utility bill's or a bank slip's bars. */
const candidates = fc
  .oneof(
    fc.tuple(fc.stringMatching(/^8[1-79][6-9]$/), digits(40)),
    fc.tuple(fc.stringMatching(/^[0-79]\d\d9$/), digits(39)),
  )
  .map(([before, after]) => Array.from({ length: 10 }, (_, digit) => before + digit + after));
const validBars = candidates.map((all) => all.find((bars) => v.is(PaymentLine, bars)));
const validLine = validBars.map((bars) => v.parse(PaymentLine, bars));

test('exactly one general check digit is right', () => {
  fc.assert(
    fc.property(candidates, (all) => all.filter((bars) => v.is(PaymentLine, bars)).length === 1),
    SEEDED,
  );
});

test('scanned bars read as the line that gives them back', () => {
  fc.assert(
    fc.property(validBars, (bars) => {
      const line = v.parse(PaymentLine, bars);
      expect(line).toHaveLength(bars.startsWith('8') ? 48 : 47);
      expect(barsFromLine(line)).toBe(bars);
    }),
    SEEDED,
  );
});

test('a line reads the same with any punctuation', () => {
  const separator = fc.constantFrom(' ', '\n', '\u00a0', ' – ', '|', '\u200b');
  fc.assert(
    fc.property(validLine, separator, (line, between) => {
      expect(v.parse(PaymentLine, ` ${paymentLineGroups(line).join(between)}\n`)).toBe(line);
    }),
    SEEDED,
  );
});

test('one wrong digit is caught in any line that modulo 10 guards', () => {
  const guarded = validLine.filter((line) => /^8\d[67]/.test(line));
  fc.assert(
    fc.property(guarded, fc.nat(47), fc.integer({ min: 1, max: 9 }), (line, place, slip) => {
      const typed = [...line].with(place, String((Number(line[place]) + slip) % 10)).join('');
      return !v.is(PaymentLine, typed);
    }),
    SEEDED,
  );
});

test('any other text is refused, and never throws', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', size: 'medium' }), (text) => !v.is(PaymentLine, text)),
    SEEDED,
  );
});

test('wide bars are three times the narrow, and every code is equally long', () => {
  fc.assert(
    fc.property(validLine, (line) => {
      const { path, width } = barcodeDrawing(line);
      expect(new Set(path.match(/(?<=h)\d+/g))).toEqual(new Set(['1', '3']));
      expect(width).toBe(20 + 405 + 20);
    }),
    SEEDED,
  );
});

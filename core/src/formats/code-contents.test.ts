import { generatePixPayload } from '@brazilian-utils/brazilian-utils/generate-pix-payload';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { normaliseCode, readCode } from './code-contents';

const SEEDED = { seed: 26, numRuns: 500 };

const pixContents = fc.record({
  kind: fc.constant('pix'),
  amountCents: fc.integer({ min: 1, max: 999_999_999 }),
  payeeName: fc.stringMatching(/^[A-Z]{1,12} [A-Z]{1,12}$/),
  pixKey: fc.uuid({ version: 4 }),
});

const pixCodeOf = ({ amountCents, payeeName, pixKey }) =>
  generatePixPayload({
    key: pixKey,
    merchantName: payeeName,
    merchantCity: 'CURITIBA',
    amount: amountCents / 100,
  });

test.each([
  ['modulo 10', '836100000014874599990007000000000000000000000018'],
  ['modulo 11', '838000000017874599990001000000000000000000000035'],
])('a 48-digit line under %s gives its amount and company', (_, line) => {
  expect(readCode(line)).toEqual({ kind: 'utilityBill', amountCents: 18_745, companyCode: '9999' });
});

function readWithCheckDigit(before, after) {
  return Array.from({ length: 10 }, (_, digit) => readCode(before + digit + after)).find(Boolean);
}

test('a bank slip gives its amount and bank', () => {
  expect(readWithCheckDigit('0019', `16840000018745${'7'.repeat(25)}`)).toEqual({
    kind: 'bankSlip',
    amountCents: 18_745,
    bankCode: '001',
    bankName: expect.stringMatching(/do Brasil/i),
  });
});

test('a reference value is not taken for an amount', () => {
  expect(readWithCheckDigit('837', `00000018745${'7'.repeat(29)}`).amountCents).toBeNull();
});

test('a Pix code gives its payee and its amount to the cent', () => {
  fc.assert(
    fc.property(pixContents, (contents) => {
      expect(readCode(pixCodeOf(contents))).toEqual(contents);
    }),
    SEEDED,
  );
});

test('a Pix code survives being wrapped by a mail or chat app', () => {
  fc.assert(
    fc.property(pixContents.map(pixCodeOf), fc.nat(100), (code, place) => {
      const pasted = `\u200e ${code.slice(0, place)}\r\n${code.slice(place)} `;
      expect(normaliseCode(pasted.replaceAll(' ', '\u00a0'))).toBe(code);
    }),
    SEEDED,
  );
});

test('a Pix code with one character changed, or cut short, is mistyped', () => {
  fc.assert(
    fc.property(pixContents.map(pixCodeOf), fc.nat(), (code, anywhere) => {
      const place = anywhere % code.length;
      expect(readCode([...code].with(place, code[place] === '7' ? '8' : '7').join(''))).toBeNull();
      expect(readCode(code.slice(0, place))).toBeNull();
    }),
    SEEDED,
  );
});

test('any other text is mistyped, and never throws', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', size: 'medium' }), (text) => {
      expect(readCode(normaliseCode(`000201${text}`))).toBeNull();
    }),
    SEEDED,
  );
});

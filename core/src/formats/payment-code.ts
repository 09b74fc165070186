import { isValidBoleto } from '@brazilian-utils/brazilian-utils/is-valid-boleto';
import * as v from 'valibot';

// A payment code has two forms. The bars hold 44 digits. The line that people type adds check
// digits: 48 in all for a utility bill, which starts with 8, and 47 for a bank slip.

function modulo10(digits: string): number {
  let sum = 0;
  for (let place = 0; place < digits.length; place++) {
    const product = Number(digits.at(-1 - place)) * (place % 2 === 0 ? 2 : 1);
    sum += product > 9 ? product - 9 : product;
  }
  return (10 - (sum % 10)) % 10;
}

function modulo11(digits: string): number {
  let sum = 0;
  for (let place = 0; place < digits.length; place++) {
    sum += Number(digits.at(-1 - place)) * (2 + (place % 8));
  }
  return sum % 11 < 2 ? 0 : 11 - (sum % 11);
}

function lineFromBars(bars: string): string {
  if (bars.startsWith('8')) {
    const checkDigit = /^8\d[67]/.test(bars) ? modulo10 : modulo11;
    return bars.replace(/\d{11}/g, (block) => `${block}${checkDigit(block)}`);
  }
  const fields = [bars.slice(0, 4) + bars.slice(19, 24), bars.slice(24, 34), bars.slice(34)];
  return fields.map((field) => `${field}${modulo10(field)}`).join('') + bars.slice(4, 19);
}

export function barsFromLine(line: string): string {
  return line.length === 48
    ? line.replace(/(\d{11})\d/g, '$1')
    : line.replace(/^(\d{4})(\d{5})\d(\d{10})\d(\d{10})\d(\d{15})$/, '$1$5$2$3$4');
}

/** Any of the three lengths, with any punctuation. It reads as the 47- or 48-digit line. */
export const PaymentLine = v.pipe(
  v.string(),
  v.maxLength(200, 'invalid_payment_code'),
  v.transform((typed) => typed.replace(/[^\dA-Za-z]/g, '')),
  v.transform((digits) => (/^\d{44}$/.test(digits) ? lineFromBars(digits) : digits)),
  v.check((line) => /^\d{47,48}$/.test(line) && isValidBoleto(line), 'invalid_payment_code'),
);

/** The line's groups as a bill prints them. */
export function paymentLineGroups(line: string): string[] {
  const spaced =
    line.length === 48
      ? line.replace(/(\d{11})(\d)/g, '$1-$2 ')
      : line.replace(/^(\d{5})(\d{5})(\d{5})(\d{6})(\d{5})(\d{6})(\d)/, '$1.$2 $3.$4 $5.$6 $7 ');
  return spaced.trim().split(' ');
}

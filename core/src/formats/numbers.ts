import * as v from 'valibot';

export const Count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** Money is whole cents. A credit is negative. */
export const Cents = v.pipe(v.number(), v.safeInteger());

/** A price with a tariff's five decimals: R$ 0.80 is 80,000 thousandths of a cent. */
export const Millicents = Count;

export function energyCostCents(kwh: number, priceMillicents: number): number {
  return Math.round((kwh * priceMillicents) / 1000);
}

export function sumCents(amounts: readonly { amountCents: number }[]): number {
  return amounts.reduce((total, { amountCents }) => total + amountCents, 0);
}

/** "1.284". Figures are written the Brazilian way in every language, as they are on the bill. */
export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, '.');
}

function formatScaled(scaled: number, decimals: number): string {
  const digits = String(Math.abs(scaled)).padStart(decimals + 1, '0');
  return `${formatInteger(Number(digits.slice(0, -decimals)))},${digits.slice(-decimals)}`;
}

/** "1,5" or "45": at most that many decimals, and none that is a trailing zero. */
export function formatDecimal(value: number, maxDecimals = 1): string {
  const scaled = Math.round(value * 10 ** maxDecimals);
  return (scaled < 0 ? '-' : '') + formatScaled(scaled, maxDecimals).replace(/,?0*$/, '');
}

/** "R$ 1.234,56", with a space that does not break. */
export function formatMoney(cents: number): string {
  return `${cents < 0 ? '-' : ''}R$\u00a0${formatScaled(cents, 2)}`;
}

/** "R$ 0,80" or "R$ 0,76802". */
export function formatPrice(millicents: number): string {
  return `R$\u00a0${formatScaled(millicents, 5).replace(/0{1,3}$/, '')}`;
}

const WITH_THOUSANDS_MARKS = /^[1-9]\d{0,2}([.\s]\d{3})+$/;

/** A whole number as people type it: "10720", "10.720" or "00120". */
export const TypedInteger = v.pipe(
  v.string(),
  v.trim(),
  v.transform((typed) => (WITH_THOUSANDS_MARKS.test(typed) ? typed.replace(/\D/g, '') : typed)),
  v.regex(/^\d{1,12}$/, 'invalid_integer'),
  v.transform(Number),
);

/** A small number as people type it: "1,5" or "1.5". */
export const TypedDecimal = v.pipe(
  v.string(),
  v.trim(),
  v.regex(/^(\d{1,9}[.,]?|\d{0,9}[.,]\d{1,9})$/, 'invalid_decimal'),
  v.transform((typed) => Number(typed.replace(',', '.'))),
);

/** Money as people type it: "187,45", "187.45", "R$ 1.234,50" or "1.234". It reads as cents. */
export const TypedMoney = v.pipe(
  v.string(),
  v.transform((typed) => {
    const [, whole, cents = ''] = /^(?:R\$)?(.*?)(?:[.,](\d\d?))?$/i.exec(typed.trim()) ?? [];
    const reais = v.safeParse(TypedInteger, whole);
    return reais.success ? reais.output * 100 + Number(cents.padEnd(2, '0')) : NaN;
  }),
  v.number('invalid_money'),
);

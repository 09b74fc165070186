import { generatePixPayload } from '@brazilian-utils/brazilian-utils/generate-pix-payload';
import { PaymentLine } from '@minha-luz/core/formats/payment-code';
import { daysBetween } from '@minha-luz/core/time/days';
import type { Bill } from '@minha-luz/core/utility/records';
import * as v from 'valibot';

// The codes are well formed, and name a company, a bank and a Pix key that do not exist.

type Payable = Pick<Bill, 'unitId' | 'refMonth' | 'amountCents' | 'dueDate'>;

function padded(value: number, length: number): string {
  return String(value).padStart(length, '0');
}

function reference({ unitId, refMonth }: Payable): string {
  return `${unitId}${refMonth}`.replace(/\D/g, '').padStart(25, '0');
}

function withCheckDigit(before: string, after: string): string {
  const candidates = Array.from({ length: 10 }, (_, digit) => `${before}${digit}${after}`);
  return v.parse(
    PaymentLine,
    candidates.find((bars) => v.is(PaymentLine, bars)),
  );
}

/** The 48-digit line. */
export function utilityLine(bill: Payable): string {
  return withCheckDigit('836', `${padded(bill.amountCents, 11)}9999${reference(bill)}`);
}

/** The 47-digit line. Its due-date counter restarted at 1000 on 2025-02-22. */
export function bankSlipLine(bill: Payable): string {
  const dueCounter = padded(1000 + daysBetween('2025-02-22', bill.dueDate), 4);
  return withCheckDigit('9999', `${dueCounter}${padded(bill.amountCents, 10)}${reference(bill)}`);
}

export function pixCode(bill: Payable): string | null {
  return generatePixPayload({
    key: '00000000-0000-4000-8000-000000000000',
    merchantName: 'PINHAO ENERGIA',
    merchantCity: 'CURITIBA',
    amount: bill.amountCents / 100,
    txid: reference(bill),
  });
}

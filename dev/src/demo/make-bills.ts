import { energyCostCents, sumCents } from '@minha-luz/core/formats/numbers';
import { addDays, addMonths, monthOf, weekdayOf } from '@minha-luz/core/time/days';
import type { Bill, BillItem, PayChannel, TariffFlag, Unit } from '@minha-luz/core/utility/records';

import type { Unversioned } from '../utility/ledger';
import { bankSlipLine, pixCode, utilityLine } from './payment-codes';

const TARIFF_MILLICENTS = 80_000;

// Newest month first.
const KWH = [234, 190, 181, 186, 204, 221, 208, 178, 172, 188, 211, 223, 197];
const DAYS_BILLED = [32, 29, 30, 31, 30, 32, 29, 30, 31, 30, 29, 32, 30];
const FLAGS: TariffFlag[] = ['yellow', 'green', 'red1', 'red1', 'yellow'];
const CHANNELS: PayChannel[] = ['pix', 'bank', 'pix', 'lottery'];

const SURCHARGES: Partial<Record<TariffFlag, { name: string; millicents: number }>> = {
  yellow: { name: 'Bandeira amarela', millicents: 1885 },
  red1: { name: 'Bandeira vermelha 1', millicents: 4463 },
};

export interface Billing {
  /** How many of the newest bills are unpaid. The newest is not yet due; the others are overdue. */
  unpaid?: number;
  /** Leaves out the bill that is not yet due, as for a unit that was cut before it. */
  withoutOpenBill?: boolean;
  code?: 'utility' | 'bankSlip' | 'directDebit';
  /** Newest month first. */
  kwh?: readonly number[];
  hasOfficialPdf?: boolean;
}

function itemsFor(kwh: number, flag: TariffFlag): BillItem[] {
  const surcharge = SURCHARGES[flag];
  const taxed: BillItem[] = [
    {
      kind: 'energy',
      description: 'Energia elétrica',
      amountCents: energyCostCents(kwh, TARIFF_MILLICENTS),
    },
  ];
  if (surcharge) {
    taxed.push({
      kind: 'flag',
      description: surcharge.name,
      amountCents: energyCostCents(kwh, surcharge.millicents),
    });
  }
  return [
    ...taxed,
    { kind: 'tax', description: 'ICMS', amountCents: Math.round(sumCents(taxed) * 0.19) },
    { kind: 'tax', description: 'PIS e Cofins', amountCents: Math.round(sumCents(taxed) * 0.05) },
    { kind: 'lighting', description: 'Iluminação pública', amountCents: 1190 },
  ];
}

function mondayAfterWeekend(day: string): string | null {
  const weekday = weekdayOf(day);
  return weekday === 0 || weekday === 6 ? addDays(day, (8 - weekday) % 7) : null;
}

/** A unit's monthly bills, newest first, with readings that lead up to its meter's last one. */
export function makeBills(
  unit: Unversioned<Unit>,
  today: string,
  billing: Billing = {},
): Unversioned<Bill>[] {
  const { unpaid = 1, code = 'utility', kwh: history = KWH, hasOfficialPdf = false } = billing;
  const dueIn = (month: string): string => `${month}-${String(unit.dueDay).padStart(2, '0')}`;
  const dueThisMonth = dueIn(monthOf(today));
  const isPast = today > (mondayAfterWeekend(dueThisMonth) ?? dueThisMonth);
  const newestDueMonth = addMonths(
    monthOf(today),
    Number(isPast) - Number(billing.withoutOpenBill ?? false),
  );

  let { lastReadingDate: endDate, lastReading: endReading } = unit.meter;
  if (billing.withoutOpenBill) endDate = addDays(endDate, -30);
  return history.map((kwh, age) => {
    const startDate = addDays(endDate, -(DAYS_BILLED[age] ?? 30));
    const startReading = Math.max(0, endReading - Math.round(kwh / unit.meter.constant));
    const period = { startDate, endDate, startReading, endReading };
    [endDate, endReading] = [startDate, startReading];

    const flag = FLAGS[age] ?? 'green';
    const items = itemsFor(kwh, flag);
    const amountCents = sumCents(items);
    const refMonth = addMonths(newestDueMonth, -age - 1);
    const dueDate = dueIn(addMonths(newestDueMonth, -age));
    const payable = { unitId: unit.id, refMonth, amountCents, dueDate };

    const debited = code === 'directDebit';
    const channel = debited ? 'direct_debit' : (CHANNELS[age % CHANNELS.length] ?? 'pix');
    const paidDate = addDays(dueDate < today ? dueDate : today, -(age % 3));
    return {
      ...payable,
      id: `${unit.id}-${refMonth}`,
      contractId: unit.contractId,
      issueDate: addDays(period.endDate, 1),
      payableUntil: mondayAfterWeekend(dueDate),
      kwh,
      period,
      tariffMillicents: TARIFF_MILLICENTS,
      flag,
      items,
      barcode: debited ? null : (code === 'utility' ? utilityLine : bankSlipLine)(payable),
      pixCode: debited ? null : pixCode(payable),
      noCodeReason: debited ? 'direct_debit' : null,
      hasOfficialPdf,
      payment: age < unpaid ? null : { paidDate, amountCents, channel },
    };
  });
}

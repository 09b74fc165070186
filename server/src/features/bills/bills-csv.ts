import { setImmediate as nextTurn } from 'node:timers/promises';

import { municipalityName, type Profile } from '@minha-luz/core/profile';
import { daysBilled } from '@minha-luz/core/rules/bill-charges';
import { billStatus } from '@minha-luz/core/rules/bill-status';
import { formatDay } from '@minha-luz/core/time/days';
import Papa from 'papaparse';

import { CHANNEL_NAMES, FLAG_NAMES, STATUS_NAMES } from './bill-words';
import type { BilledUnit } from './queries';

/** Without it, Excel reads the accents as Windows-1252. */
const BYTE_ORDER_MARK = '\ufeff';

/** A landlord has 24,000 bills, and other requests must be answered while they are written. */
const ROWS_PER_TURN = 500;

type Cell = string | number | null;
type Columns = Record<string, (row: BilledUnit) => Cell>;

/** Excel would drop a leading zero, and show twelve digits or more as "1,35E+12". */
function unitNumberCell(id: string): string {
  if (/^[1-9]\d{0,10}$/.test(id)) return id;
  const asPrinted = id.replace(/^(\d)(\d{3})(\d{3})(\d{3})(\d{3})(\d\d)$/, '$1.$2.$3.$4.$5-$6');
  return asPrinted === id ? `UC ${id}` : asPrinted;
}

function decimalCell(scaled: number, decimals: number): string {
  const digits = String(scaled).padStart(decimals + 1, '0');
  return `${digits.slice(0, -decimals)},${digits.slice(-decimals)}`;
}

function columnsFor(profile: Profile, today: string): Columns {
  return {
    Unidade: ({ bill }) => unitNumberCell(bill.unitId),
    Apelido: ({ nickname }) => nickname,
    Endereço: ({ address }) => address,
    Município: ({ municipalityId }) => municipalityName(profile, municipalityId),
    Referência: ({ bill }) => formatDay(bill.refMonth),
    Vencimento: ({ bill }) => formatDay(bill.dueDate),
    'Valor (R$)': ({ bill }) => decimalCell(bill.amountCents, 2),
    Situação: ({ bill }) => STATUS_NAMES[billStatus(bill, today)],
    'Consumo (kWh)': ({ bill }) => bill.kwh,
    'Dias faturados': ({ bill }) => daysBilled(bill),
    'Tarifa (R$/kWh)': ({ bill }) => decimalCell(bill.tariffMillicents, 5),
    Bandeira: ({ bill }) => FLAG_NAMES[bill.flag],
    'Pago em': ({ bill: { payment } }) => payment && formatDay(payment.paidDate),
    'Valor pago (R$)': ({ bill: { payment } }) => payment && decimalCell(payment.amountCents, 2),
    'Meio de pagamento': ({ bill: { payment } }) => payment && CHANNEL_NAMES[payment.channel],
  };
}

function linesOf(table: Cell[][]): Buffer {
  // The library's own pattern for formulas misses those that run over several lines.
  const csv = Papa.unparse(table, { delimiter: ';', escapeFormulae: /^\s*[=+@-]/ });
  return Buffer.from(`${csv}\r\n`);
}

/** One row a bill, as an Excel set to Brazil expects it. */
export async function billsCsv(
  rows: BilledUnit[],
  profile: Profile,
  today: string,
): Promise<Uint8Array> {
  const columns = columnsFor(profile, today);
  const cells = Object.values(columns);
  const parts = [Buffer.from(BYTE_ORDER_MARK), linesOf([Object.keys(columns)])];
  for (let start = 0; start < rows.length; start += ROWS_PER_TURN) {
    await nextTurn();
    const some = rows.slice(start, start + ROWS_PER_TURN);
    parts.push(linesOf(some.map((row) => cells.map((cell) => cell(row)))));
  }
  return Buffer.concat(parts);
}

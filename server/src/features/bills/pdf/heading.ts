import { formatInteger, formatMoney } from '@minha-luz/core/formats/numbers';
import { formatTaxId } from '@minha-luz/core/formats/tax-id';
import { municipalityName } from '@minha-luz/core/profile';
import { daysBilled } from '@minha-luz/core/rules/bill-charges';
import { formatDay } from '@minha-luz/core/time/days';
import type { Unit } from '@minha-luz/core/utility/records';

import { FLAG_NAMES } from '../bill-words';
import {
  drawBox,
  drawFields,
  inside,
  LEFT,
  MUTED,
  NARROW_COLUMN,
  RIGHT,
  type Sheet,
  WHITE,
  WIDE_COLUMN,
  WIDTH,
  write,
} from './sheet';

const CONNECTION_NAMES: Record<Unit['connection'], string> = {
  single_phase: 'Monofásica',
  two_phase: 'Bifásica',
  three_phase: 'Trifásica',
};

/** A bill gets passed around, and the whole number beside the unit's is enough to link the unit. */
function partlyHidden(taxId: string): string {
  return formatTaxId(taxId).replace(/^\w+|\w+$/g, (part) => '*'.repeat(part.length));
}

export function drawDistributor(sheet: Sheet): void {
  const { pdf, profile } = sheet;
  pdf.roundedRect(LEFT, 32, WIDTH, 66, 4).fill(profile.colours.light.brand);
  pdf.save().translate(42, 47).scale(1.5).path(profile.logoPath).fill(WHITE).restore();

  const identity = { x: 86, width: 310 };
  const small = { size: 7.5, colour: WHITE };
  const registration = `${profile.legalName} · CNPJ ${formatTaxId(profile.cnpj)}`;
  write(sheet, profile.name, { ...identity, y: 44 }, { size: 19, bold: true, colour: WHITE });
  write(sheet, registration, { ...identity, y: 69 }, small);
  write(sheet, profile.address, { ...identity, y: 80 }, small);

  const kind = { x: RIGHT - 160, width: 148 };
  const toRight = { ...small, align: 'right' } as const;
  write(sheet, 'SEGUNDA VIA', { ...kind, y: 47 }, { ...toRight, size: 15, bold: true });
  write(sheet, 'Conta de energia elétrica', { ...kind, y: 69 }, toRight);
  write(sheet, `Gerada em ${formatDay(sheet.today)}`, { ...kind, y: 80 }, toRight);
}

export function drawCustomer(sheet: Sheet): void {
  const { profile, unit, bill } = sheet;
  const { name, taxId } = unit.holder;
  const holder = { ...WIDE_COLUMN, y: 106, height: 76 };
  const address = `${unit.address} · ${municipalityName(profile, unit.municipalityId)}`;
  const document = `${taxId.length === 11 ? 'CPF' : 'CNPJ'} ${partlyHidden(taxId)}`;
  drawBox(sheet, 'TITULAR E ENDEREÇO', holder);
  write(sheet, name, inside(holder, 20), { size: 12, bold: true });
  write(sheet, document, inside(holder, 37), { colour: MUTED });
  write(sheet, address, inside(holder, 50), { lines: 2 });

  const supply = { ...holder, ...NARROW_COLUMN };
  const zone = unit.zone === 'rural' ? 'rural' : 'urbana';
  drawBox(sheet, 'UNIDADE CONSUMIDORA', supply);
  write(sheet, unit.id, inside(supply, 20), { size: 12, bold: true });
  write(sheet, `${CONNECTION_NAMES[unit.connection]} · área ${zone}`, inside(supply, 37));
  write(sheet, `Fatura ${bill.id}`, inside(supply, 49), { colour: MUTED });
  write(sheet, `Emitida em ${formatDay(bill.issueDate)}`, inside(supply, 61), { colour: MUTED });
}

export function drawKeyFigures(sheet: Sheet): void {
  const { bill, profile } = sheet;
  const figures = {
    'MÊS DE REFERÊNCIA': formatDay(bill.refMonth),
    VENCIMENTO: formatDay(bill.dueDate),
    [bill.payment ? 'TOTAL (JÁ PAGO)' : 'TOTAL A PAGAR']: formatMoney(bill.amountCents),
  };
  const row = { x: LEFT, y: 186, width: WIDTH, height: 46 };
  drawFields(sheet, figures, row, { size: 19, fill: profile.colours.light.brandTint });
}

export function drawReadings(sheet: Sheet): void {
  const { bill, unit } = sheet;
  const { startDate, startReading, endDate, endReading } = bill.period;
  const readings = {
    'LEITURA ANTERIOR': `${formatInteger(startReading)} em ${formatDay(startDate)}`,
    'LEITURA ATUAL': `${formatInteger(endReading)} em ${formatDay(endDate)}`,
    'CONSTANTE DO MEDIDOR': formatInteger(unit.meter.constant),
  };
  const use = {
    'DIAS FATURADOS': formatInteger(daysBilled(bill)),
    CONSUMO: `${formatInteger(bill.kwh)} kWh`,
    'BANDEIRA TARIFÁRIA': FLAG_NAMES[bill.flag],
  };
  const row = { x: LEFT, width: WIDTH, height: 34 };
  drawFields(sheet, readings, { ...row, y: 236 });
  drawFields(sheet, use, { ...row, y: 274 });
}

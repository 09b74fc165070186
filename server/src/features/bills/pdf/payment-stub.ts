import { barcodeDrawing, qrDrawing } from '@minha-luz/core/formats/code-drawings';
import { formatMoney } from '@minha-luz/core/formats/numbers';
import { paymentLineGroups } from '@minha-luz/core/formats/payment-code';
import { type NoCodeCase, noCodeCase } from '@minha-luz/core/rules/bill-status';
import { formatDay } from '@minha-luz/core/time/days';

import { CHANNEL_NAMES } from '../bill-words';
import {
  drawBox,
  drawCode,
  drawFields,
  drawRule,
  inside,
  LEFT,
  MUTED,
  RIGHT,
  type Sheet,
  WIDTH,
  write,
} from './sheet';

/** A hundredth of an inch, which is a whole number of dots on common printers. */
const NARROW_BAR = 0.72;
const QR_SIZE = 124;
const BESIDE_QR = { x: LEFT, width: WIDTH - QR_SIZE - 12 };

type Stamp = [title: string, detail: string];

const NO_CODE = 'Esta conta não tem código de pagamento';

const NO_CODE_STAMPS: Record<NoCodeCase, Stamp> = {
  carriedOver: ['VALOR ACUMULADO', `${NO_CODE}: o valor será somado a uma próxima conta.`],
  awaitsDebit: ['DÉBITO AUTOMÁTICO', `${NO_CODE}: o valor é debitado no seu banco no vencimento.`],
  debitMissed: [
    'DÉBITO NÃO CONFIRMADO',
    'Se o valor não saiu do seu banco, peça um código de pagamento ao atendimento.',
  ],
  unexplained: ['SEM CÓDIGO DE PAGAMENTO', `${NO_CODE}. Para pagar, fale com o atendimento.`],
};

/** What goes in place of the codes, when there is nothing to pay with. */
function stampFor({ bill, today }: Sheet): Stamp | null {
  const { payment, barcode, pixCode } = bill;
  if (payment) {
    const { amountCents, paidDate, channel } = payment;
    const receipt = `${formatMoney(amountCents)} em ${formatDay(paidDate)} (${CHANNEL_NAMES[channel]})`;
    return ['CONTA PAGA', `Pagamento de ${receipt}. Não pague de novo.`];
  }
  return (barcode ?? pixCode) ? null : NO_CODE_STAMPS[noCodeCase(bill, today)];
}

function drawStamp(sheet: Sheet, [title, detail]: Stamp): void {
  const { brand, brandTint } = sheet.profile.colours.light;
  const box = { x: LEFT, y: 680, width: WIDTH, height: 88 };
  drawBox(sheet, 'PAGAMENTO', box, brandTint);
  write(sheet, title, inside(box, 26), { size: 24, bold: true, colour: brand, align: 'center' });
  write(sheet, detail, inside(box, 58), { size: 10, align: 'center' });
}

function drawPix(sheet: Sheet, pixCode: string): void {
  const place = { x: RIGHT - QR_SIZE, width: QR_SIZE };
  write(sheet, 'PAGUE COM PIX', { ...place, y: 684 }, { bold: true, align: 'center' });
  drawCode(sheet, qrDrawing(pixCode), { ...place, y: 692 });
}

function drawBarcode(sheet: Sheet, line: string): void {
  const bars = barcodeDrawing(line);
  const groups = paymentLineGroups(line).join(' \u00a0');
  const place = { x: LEFT, width: bars.width * NARROW_BAR };
  write(sheet, groups, { ...place, y: 748 }, { size: 10, bold: true, align: 'center' });
  drawCode(sheet, bars, { ...place, y: 766 });
}

/** The strip that a bank teller tears off. */
export function drawPaymentStub(sheet: Sheet): void {
  const { pdf, profile, bill } = sheet;
  pdf.dash(4, { space: 3 });
  drawRule(sheet, { x: LEFT, y: 622, width: WIDTH });
  pdf.undash();

  const summary = {
    'UNIDADE CONSUMIDORA': bill.unitId,
    REFERÊNCIA: formatDay(bill.refMonth),
    VENCIMENTO: formatDay(bill.dueDate),
    VALOR: formatMoney(bill.amountCents),
  };
  drawFields(sheet, summary, { x: LEFT, y: 638, width: WIDTH, height: 34 });

  const stamp = stampFor(sheet);
  if (stamp) {
    drawStamp(sheet, stamp);
    return;
  }
  const advice = `Antes de confirmar, confira se quem recebe é ${profile.legalName}`;
  write(sheet, 'PAGUE NO APP DO SEU BANCO', { ...BESIDE_QR, y: 684 }, { bold: true });
  write(sheet, advice, { ...BESIDE_QR, y: 698 }, { colour: MUTED, lines: 2 });
  if (bill.barcode) drawBarcode(sheet, bill.barcode);
  if (bill.pixCode) drawPix(sheet, bill.pixCode);
}

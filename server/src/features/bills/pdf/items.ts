import { formatInteger, formatMoney, formatPrice, sumCents } from '@minha-luz/core/formats/numbers';
import { chargedFor, isUseAtTariff } from '@minha-luz/core/rules/bill-charges';
import type { BillItem } from '@minha-luz/core/utility/records';

import { drawDistributor } from './heading';
import {
  type Box,
  drawBox,
  drawRule,
  inside,
  LEFT,
  MUTED,
  type Sheet,
  WIDE_COLUMN,
  WIDTH,
  write,
} from './sheet';

const ROW_HEIGHT = 15;
const ROWS_ON_FIRST_PAGE = 11;

function drawTable(sheet: Sheet, items: readonly BillItem[], box: Box): void {
  const { bill } = sheet;
  const drawRow = (down: number, words: string, cents: number, type = {}): void => {
    const { x, y, width } = inside(box, down);
    const amount = { x: x + width - 76, y, width: 76 };
    write(sheet, words, { x, y, width: width - 80 }, type);
    write(sheet, formatMoney(cents), amount, { ...type, align: 'right' });
  };

  drawBox(sheet, 'ITENS DA FATURA', box);
  const use = `${formatInteger(bill.kwh)} kWh × ${formatPrice(bill.tariffMillicents)}`;
  items.forEach((item, place) => {
    const down = 24 + place * ROW_HEIGHT;
    const words = isUseAtTariff(bill, item) ? `${item.description} (${use})` : item.description;
    drawRow(down, words, item.amountCents);
    drawRule(sheet, inside(box, down + 10.5));
  });

  drawRow(box.height - 32, 'Total', bill.amountCents, { size: 11, bold: true });
  const taxCents = chargedFor(bill, 'tax');
  drawRow(box.height - 16, 'Tributos incluídos no total', taxCents, { size: 7.5, colour: MUTED });
}

/** Items that do not fit are summed in the last row, and listed by `addPageOfItems`. */
export function drawItems(sheet: Sheet): void {
  const items = [...sheet.bill.items];
  if (items.length > ROWS_ON_FIRST_PAGE) {
    const amountCents = sumCents(items.splice(ROWS_ON_FIRST_PAGE - 1));
    items.push({ kind: 'other', description: 'Demais itens (veja a página 2)', amountCents });
  }
  drawTable(sheet, items, { ...WIDE_COLUMN, y: 312, height: 228 });
}

export function addPageOfItems(sheet: Sheet): void {
  const { items } = sheet.bill;
  if (items.length <= ROWS_ON_FIRST_PAGE) return;
  sheet.pdf.addPage();
  drawDistributor(sheet);
  drawTable(sheet, items, {
    x: LEFT,
    y: 106,
    width: WIDTH,
    height: 63 + items.length * ROW_HEIGHT,
  });
}

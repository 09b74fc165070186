import { buffer } from 'node:stream/consumers';

import { formatDay } from '@minha-luz/core/time/days';
import PDFDocument from 'pdfkit';

import { drawCustomer, drawDistributor, drawKeyFigures, drawReadings } from './heading';
import { drawHistory } from './history';
import { addPageOfItems, drawItems } from './items';
import { drawMessages } from './messages';
import { drawPaymentStub } from './payment-stub';
import type { BillContent } from './sheet';

const PARTS = [
  drawDistributor,
  drawCustomer,
  drawKeyFigures,
  drawReadings,
  drawItems,
  drawHistory,
  drawMessages,
  drawPaymentStub,
  addPageOfItems,
];

/** A duplicate bill on A4, marked "SEGUNDA VIA" (art. 330). */
export function renderBill(content: BillContent, keyword = ''): Promise<Uint8Array> {
  const { profile, bill } = content;
  const pdf = new PDFDocument({
    size: 'A4',
    margin: 0,
    lang: 'pt-BR',
    displayTitle: true,
    info: {
      Title: `Conta de luz de ${formatDay(bill.refMonth)}, unidade ${bill.unitId}`,
      Author: profile.legalName,
      Keywords: keyword,
    },
  });
  for (const draw of PARTS) draw({ ...content, pdf });
  pdf.end();
  return buffer(pdf);
}

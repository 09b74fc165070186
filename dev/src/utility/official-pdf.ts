import { buffer } from 'node:stream/consumers';

import type { Bill } from '@minha-luz/core/utility/records';
import PDFDocument from 'pdfkit';
import type { Profile } from '@minha-luz/core/profile';

import type { Ledger } from './ledger';

export function officialPdf(profile: Profile, ledger: Ledger, bill: Bill): Promise<Uint8Array> {
  const document = new PDFDocument();
  document.text(`${profile.name} ${ledger.get('unit', bill.unitId).address} ${bill.id}`).end();
  return buffer(document);
}

import { expectsOfficialPdf, OUR_DUPLICATE } from '@minha-luz/core/api/bills';
import { notFound } from '@minha-luz/core/api/refusals';
import { utilityContract } from '@minha-luz/core/utility/contract';

import type { Gate } from '../../access/gate';
import type { UnitAccess } from '../../access/units';
import type { Basics } from '../../context';
import { isWholePdf } from './pdf/is-whole-pdf';
import { renderBill } from './pdf/render-bill';
import { findBills } from './queries';

const OFFICIAL_PDF_WAIT_MS = 2500;

const COPY_NOTE = 'Esta segunda via não substitui a nota fiscal de energia elétrica.';

async function fetchOfficialPdf({ utility, log }: Basics, id: string): Promise<Uint8Array | null> {
  const call = utility.until(AbortSignal.timeout(OFFICIAL_PDF_WAIT_MS));
  try {
    const pdf = await call(utilityContract.readBillPdf, { params: { id } });
    if (isWholePdf(pdf)) return pdf;
    log.warn('What the utility sent as an official PDF is not one');
  } catch (error) {
    log.warn({ err: error }, 'The official PDF did not come');
  }
  return null;
}

/** The utility's official PDF, if it has one and sends it soon. Otherwise ours, from the copy. */
export async function duplicatePdf(
  basics: Basics,
  access: UnitAccess,
  billId: string,
  renderGate: Gate,
): Promise<Uint8Array> {
  const bills = await findBills(basics, access);
  const bill = bills.find(({ id }) => id === billId);
  if (!bill) throw notFound();

  const official = expectsOfficialPdf(bill) ? await fetchOfficialPdf(basics, bill.id) : null;
  if (official) return official;

  const { profile, today } = basics;
  const content = { profile, unit: access.unit, bill, bills, today: today(), note: COPY_NOTE };
  return renderGate(() => renderBill(content, OUR_DUPLICATE));
}

import type { Profile } from '@minha-luz/core/profile';
import type { Bill } from '@minha-luz/core/utility/records';
import { renderBill } from '@minha-luz/server/features/bills/pdf/render-bill';

import type { Ledger } from './ledger';

export const OFFICIAL_NOTE = 'Documento oficial, emitido pelo sistema de faturamento.';

/** The stand-in borrows the server's layout, dated as of the last thing that befell the bill. */
export function officialPdf(profile: Profile, ledger: Ledger, bill: Bill): Promise<Uint8Array> {
  return renderBill({
    profile,
    bill,
    unit: ledger.get('unit', bill.unitId),
    bills: ledger.billsOf(bill.unitId).filter(({ contractId }) => contractId === bill.contractId),
    today: bill.payment?.paidDate ?? bill.issueDate,
    note: OFFICIAL_NOTE,
  });
}

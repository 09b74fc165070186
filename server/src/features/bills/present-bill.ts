import { getBillPdf, type IssuedBill } from '@minha-luz/core/api/bills';
import { targetOf } from '@minha-luz/core/http/client';
import { billStatus } from '@minha-luz/core/rules/bill-status';
import type { Bill } from '@minha-luz/core/utility/records';

import type { Basics } from '../../context';
import { API_PREFIX } from '../../http/api';

export function presentBill({ today, settings }: Basics, bill: Bill): IssuedBill {
  const pdfTarget = targetOf(getBillPdf, { params: { id: bill.unitId, billId: bill.id } });
  return {
    ...bill,
    status: billStatus(bill, today()),
    pdfUrl: settings.publicUrl + API_PREFIX + pdfTarget,
  };
}

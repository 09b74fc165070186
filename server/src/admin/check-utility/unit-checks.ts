import type { Call } from '@minha-luz/core/http/client';
import { unitNotMatched, utilityContract } from '@minha-luz/core/utility/contract';
import type { Bill } from '@minha-luz/core/utility/records';

import { recordsOf } from '../../copy/store-changes';
import { type Checks, insist, insistOnRefusal, validChanges } from './check';
import { UNKNOWN_TAX_ID } from './read-checks';
import { isWholePdf } from '../../features/bills/pdf/is-whole-pdf';

const { matchUnit, readBillPdf, readUnits } = utilityContract;

export interface KnownUnit {
  unitNumber: string;
  taxId: string;
}

async function readBills(call: Call, body: KnownUnit): Promise<Bill[]> {
  const { unitId } = await call(matchUnit, { body });
  const answer = await call(readUnits, { query: { ids: unitId } });
  const changes = validChanges(answer.changes, 'unit', 'bill');
  const [units, bills] = [recordsOf(changes, 'unit'), recordsOf(changes, 'bill')];
  insist(units.length === 1 && units[0]?.id === unitId, 'It did not give this unit, and it alone');
  insist(bills.length > 0, 'It gave no bills');
  insist(
    bills.every((bill) => bill.unitId === unitId),
    "It gave another unit's bill",
  );
  return bills;
}

async function checkOfficialPdf(call: Call, unit: KnownUnit): Promise<void> {
  const bill = (await readBills(call, unit)).find(({ hasOfficialPdf }) => hasOfficialPdf);
  if (!bill) return;
  const bytes = await call(readBillPdf, { params: { id: bill.id } });
  insist(isWholePdf(bytes), 'The file is not a PDF, or is cut short');
}

/** What can be tried with one real unit and its holder, and changes nothing. */
export function unitChecks(call: Call, unit: KnownUnit): Checks {
  const stranger = { ...unit, taxId: UNKNOWN_TAX_ID };
  return {
    'POST /unit-matches finds the unit': () => call(matchUnit, { body: unit }),
    'POST /unit-matches refuses someone who is not the holder': () =>
      insistOnRefusal(call(matchUnit, { body: stranger }), unitNotMatched),
    'GET /units gives the unit and its bills': () => readBills(call, unit),
    'GET /bills/{id}/pdf gives a PDF, if a bill has one': () => checkOfficialPdf(call, unit),
  };
}

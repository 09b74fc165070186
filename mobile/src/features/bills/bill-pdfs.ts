import {
  expectsOfficialPdf,
  getBillPdf,
  type IssuedBill,
  OUR_DUPLICATE,
} from '@minha-luz/core/api/bills';

import { isTransient } from '../../api/client';
import type { Folder } from '../../device/folder';
import { shareFile } from '../../device/share-file';
import type { Session } from '../../runtime/sessions';

/** Where the spreadsheet of all units waits for the app that it is shared with. */
export const SPREADSHEET_FOLDER = 'bill-spreadsheet';

function unitFolder(unitId: string): string {
  return `bill-pdfs/${unitId}`;
}

/** Ours was served because the utility did not answer, and it may by now. */
function isStopgap(pdf: Uint8Array, bill: IssuedBill): boolean {
  return expectsOfficialPdf(bill) && new TextDecoder().decode(pdf).includes(OUR_DUPLICATE);
}

/** A PDF is kept under its bill's version, so one that was paid since is never offered to pay. */
export async function shareBillPdf({ call, folder }: Session, bill: IssuedBill): Promise<void> {
  const { id, unitId, version, refMonth } = bill;
  const billFolder = `${unitFolder(unitId)}/${id}`;
  const file = `${billFolder}/${version}/conta-de-luz-${unitId}-${refMonth}.pdf`;
  const kept = await folder.readBytes(file);
  if (!kept || isStopgap(kept, bill)) {
    const pdf = await call(getBillPdf, { params: { id: unitId, billId: id } }).catch(
      (error: unknown) => {
        if (kept && isTransient(error)) return null;
        throw error;
      },
    );
    if (pdf) {
      await folder.removeSubfolder(billFolder);
      await folder.write(file, pdf);
    }
  }
  await shareFile(folder, file, getBillPdf.file);
}

/** Removes a unit's PDFs from the device, and the last spreadsheet, which lists its bills too. */
export async function forgetBillPdfs(folder: Folder, unitId: string): Promise<void> {
  await folder.removeSubfolder(unitFolder(unitId));
  await folder.removeSubfolder(SPREADSHEET_FOLDER);
}

import { useLingui } from '@lingui/react/macro';
import { exportBills } from '@minha-luz/core/api/bills';
import { useMutation } from '@tanstack/react-query';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';

import { shareFile } from '../../device/share-file';
import { useSession } from '../../runtime/runtime';
import { SubmitButton } from '../../ui/form/submit-button';
import { SPREADSHEET_FOLDER } from './bill-pdfs';

const FILE = `${SPREADSHEET_FOLDER}/contas-de-luz.csv`;

/** Shares the bills and consumption of all the account's units as a spreadsheet. */
export function ExportBillsButton(): ReactNode {
  const { t } = useLingui();
  const { call, folder } = useSession();
  const exporting = useMutation({
    async mutationFn() {
      await folder.write(FILE, await call(exportBills));
      await shareFile(folder, FILE, exportBills.file);
    },
  });
  return (
    <SubmitButton
      variant="tinted"
      icon={FileSpreadsheet}
      label={t`Export bills (CSV)`}
      mutation={exporting}
      onPress={exporting.mutate}
    />
  );
}

import { deleteAccount, exportData } from '@minha-luz/core/api/privacy';
import { useMutation } from '@tanstack/react-query';

import { shareFile } from '../device/share-file';
import { useSession } from '../runtime/runtime';
import type { Change } from './use-change';

const EXPORT_FILE = 'meus-dados.json';

export function useShareMyData(): Change {
  const { call, folder } = useSession();
  return useMutation({
    async mutationFn() {
      await folder.write(EXPORT_FILE, await call(exportData));
      await shareFile(folder, EXPORT_FILE, exportData.file);
    },
  });
}

export function useDeleteAccount(onSuccess: () => void): Change {
  const { call } = useSession();
  return useMutation({ mutationFn: () => call(deleteAccount), onSuccess });
}

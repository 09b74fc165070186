import { useQuery, useQueryClient } from '@tanstack/react-query';

import { askPermission, type Permission, readPermission } from '../../device/notifications';

const queryKey = ['notification-permission'];

/** It is read again on each return to the app, which may be from the system's settings. */
export function usePermission(): { permission: Permission | undefined; ask: () => void } {
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey,
    queryFn: readPermission,
    networkMode: 'always',
    staleTime: 0,
  });
  return {
    permission,
    ask() {
      if (permission !== 'askable') return;
      void askPermission().then((answer) => queryClient.setQueryData(queryKey, answer));
    },
  };
}

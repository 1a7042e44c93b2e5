import { useMutation } from '@tanstack/react-query';

import { useSession } from '@src/hooks/auth/useSession';

export function useRenameAccount() {
  const { api, sync } = useSession();
  return useMutation({
    async mutationFn(displayName: string) {
      await api.sendRequest('updateAccount', { body: { displayName } });
      await sync.pullAccount();
    },
  });
}

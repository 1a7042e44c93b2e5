import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAuthenticator } from '@src/hooks/auth/useAuthenticator';
import { useSession } from '@src/hooks/auth/useSession';
import { hasErrorCode } from '@src/lib/api/apiError';
import type { AccountDeletion } from '@src/lib/api/generated';
import { updatePreferences } from '@src/store/preferences';
import { showSnackbar } from '@src/ui';

/** What deleting the account does to each space, and the deletion, which also erases this device. */
export function useAccountDeletion() {
  const { t } = useTranslation('settings');
  const authenticator = useAuthenticator();
  const session = useSession();
  const preview = useQuery({
    queryKey: ['deletionPreview'],
    queryFn: () => session.api.sendRequest('getDeletionPreview'),
    gcTime: 0,
  });
  const deletion = useMutation({
    async mutationFn(body: AccountDeletion) {
      await session.api.sendRequest('deleteAccount', { body });
      await authenticator.eraseSession(session);
      updatePreferences({ lastSpaceId: null });
      showSnackbar({ message: t('deletion.done') });
    },
    async onError(error) {
      if (hasErrorCode(error, 'SPACES_CHANGED')) await preview.refetch();
    },
  });
  return { preview, deletion };
}

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@src/hooks/auth/useSession';
import { showSnackbar } from '@src/ui';

/** Says why a space has gone from the phone, since its screens close without warning. */
export function useErasedSpaceNotice(): void {
  const { t } = useTranslation('spaces');
  const { sync } = useSession();
  useEffect(
    () => sync.onSpaceErased.subscribe((name) => showSnackbar({ message: t('erased', { name }) })),
    [sync, t],
  );
}

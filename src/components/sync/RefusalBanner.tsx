import { useTranslation } from 'react-i18next';

import { useSession } from '@src/hooks/auth/useSession';
import { getErrorCodeMessage } from '@src/lib/api/errorMessage';
import type { Mutation } from '@src/store/outboxTable';
import { Banner, showConfirmDialog, type LabelledAction } from '@src/ui';

interface Props {
  /** Refused writes, such as those of `useFailedMutations`. With none, nothing is drawn. */
  mutations: Mutation[];
  onDiscarded?: () => void;
  /** Replaces Retry, where sending the same write again cannot succeed. */
  action?: LabelledAction;
}

/** Says why the server refused a write, with Retry and Discard. */
export function RefusalBanner({ mutations, onDiscarded, action }: Props) {
  const { t } = useTranslation('sync');
  const { outbox } = useSession().sync;
  const [firstMutation] = mutations;
  if (!firstMutation) return null;

  async function confirmDiscard() {
    const isConfirmed = await showConfirmDialog({
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await outbox.discardMutations(mutations);
    onDiscarded?.();
  }

  return (
    <Banner
      variant="danger"
      message={getErrorCodeMessage(firstMutation.errorCode ?? 'INTERNAL')}
      action={action ?? { label: t('retry'), onPress: () => void outbox.retryMutations(mutations) }}
      secondaryAction={{ label: t('discard'), onPress: () => void confirmDiscard() }}
    />
  );
}

import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { RefusalBanner } from '@src/components/sync/RefusalBanner';
import { useSession } from '@src/hooks/auth/useSession';
import { useMutations } from '@src/hooks/sync/useOutbox';
import { isEditOfDeletedMemo, saveEditAsNewMemo } from '@src/lib/memos/refusedEdits';
import type { Mutation } from '@src/store/outboxTable';
import { showSnackbar } from '@src/ui';

interface Props {
  mutations: Mutation[];
  /** Called once the deleted memo has been replaced by a new one. */
  onReplaced?: () => void;
}

/** A `RefusalBanner` that offers to save a refused edit of a deleted memo as a new memo. */
export function MemoRefusalBanner({ mutations, onReplaced }: Props) {
  const { t } = useTranslation('memos');
  const session = useSession();
  const failedMutations = useMutations('failed');
  const refusedEdit = mutations.find(isEditOfDeletedMemo);
  const saving = useMutation({
    mutationFn: (edit: Mutation) => saveEditAsNewMemo(session, edit, failedMutations),
    onSuccess: () => {
      showSnackbar({ message: t('refusal.saved') });
      onReplaced?.();
    },
    onError: () => showSnackbar({ message: t('toast.failed') }),
  });

  return (
    <RefusalBanner
      mutations={mutations}
      action={
        refusedEdit && {
          label: t('refusal.saveAsNew'),
          onPress: () => {
            if (!saving.isPending) saving.mutate(refusedEdit);
          },
        }
      }
    />
  );
}

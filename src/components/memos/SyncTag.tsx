import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MemoOccurrence } from '@domain/memos/memo-occurrences';
import { useIsOffline } from '@src/hooks/sync/useSyncStatus';
import { Tag } from '@src/ui';

interface Props {
  /** Its `memo` and `state` come from the local store, which adds `syncState` to each. */
  occurrence: MemoOccurrence;
}

/** Marks a change that was refused, or that waits for a connection. Online, it would only flicker. */
export function SyncTag({ occurrence: { memo, state } }: Props) {
  const { t } = useTranslation('memos');
  const isOffline = useIsOffline();
  const syncStates = [memo, state].map(
    (record) => record && 'syncState' in record && record.syncState,
  );
  const isFailed = syncStates.includes('failed');
  if (!isFailed && !(isOffline && syncStates.includes('pending'))) return null;

  return (
    <View className="flex-row pt-0.5">
      {isFailed ? (
        <Tag tone="danger" icon="alert-circle-outline" label={t('status.failed')} />
      ) : (
        <Tag tone="warning" icon="cloud-upload-outline" label={t('status.pending')} />
      )}
    </View>
  );
}

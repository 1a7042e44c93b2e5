import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getMemoKindKey } from '@domain/memos/memo-kinds';
import { isSeries } from '@domain/memos/memo-series';
import { DeleteMemoButton } from '@src/components/memos/detail/DeleteMemoButton';
import { FactsCard } from '@src/components/memos/detail/FactsCard';
import { MemoPlaceholder } from '@src/components/memos/MemoPlaceholder';
import { OccurrenceButtons } from '@src/components/memos/detail/OccurrenceButtons';
import { RecentHistory } from '@src/components/memos/detail/RecentHistory';
import { StatusCard } from '@src/components/memos/detail/StatusCard';
import { KindTile } from '@src/components/memos/KindTile';
import { SyncTag } from '@src/components/memos/SyncTag';
import { MemoRefusalBanner } from '@src/components/memos/MemoRefusalBanner';
import { RemindersCard } from '@src/components/reminders/RemindersCard';
import { useOccurrence } from '@src/hooks/memos/useOccurrence';
import { useTextContext } from '@src/hooks/memos/useTextContext';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { useMutations } from '@src/hooks/sync/useOutbox';
import { describeRepeat } from '@src/models/memos/scheduleText';
import type { ScreenProps } from '@src/navigation/routes';
import { BarHeader, IconButton, Screen, Text } from '@src/ui';

/** One occurrence of a memo: its facts, status, reminders and history. */
export function MemoDetailScreen({ route, navigation }: ScreenProps<'MemoDetail'>) {
  const { t: translateCommon } = useTranslation();
  const context = useTextContext();
  const { t } = context;
  const { member, isAdmin } = useSpace();
  const query = useOccurrence(route.params);
  const failedMutations = useMutations('failed');
  const occurrence = query.data;
  if (!occurrence) return <MemoPlaceholder query={query} />;

  const { memo, occurrenceDate, details, state } = occurrence;
  const refusedMutations = failedMutations.filter(({ recordKeys }) =>
    recordKeys.some(({ id }) => id === memo.id || id === occurrence.id),
  );
  const isRefused = refusedMutations.length > 0;
  const hasRemindersAhead = occurrence.status === 'open' || isSeries(memo);
  const overline = [
    t(`kinds.${getMemoKindKey(details.kind)}`),
    details.repeat !== 'none' && describeRepeat(details, context),
  ];
  const editButton = (
    <IconButton
      icon="create-outline"
      label={translateCommon('actions.edit')}
      onPress={() => navigation.navigate('MemoEditor', { memoId: memo.id, occurrenceDate })}
    />
  );

  return (
    <Screen
      header={<BarHeader action={editButton} />}
      footer={!isRefused && <OccurrenceButtons occurrence={occurrence} />}
    >
      <View className="flex-row items-center gap-3 px-1">
        <KindTile kind={details.kind} size={44} />
        <View className="flex-1">
          <Text variant="overline" tone="muted">
            {overline.filter(Boolean).join(' · ')}
          </Text>
          <Text role="heading" variant="heroTitle" selectable>
            {details.title}
          </Text>
          {!isRefused && <SyncTag occurrence={occurrence} />}
        </View>
      </View>
      <MemoRefusalBanner mutations={refusedMutations} onReplaced={navigation.goBack} />
      <FactsCard occurrence={occurrence} />
      {state && <StatusCard state={state} />}
      {hasRemindersAhead && !isRefused && <RemindersCard occurrence={occurrence} />}
      <RecentHistory memo={memo} />
      {(isAdmin || memo.authorId === member.id) && !isRefused && (
        <DeleteMemoButton occurrence={occurrence} />
      )}
    </Screen>
  );
}

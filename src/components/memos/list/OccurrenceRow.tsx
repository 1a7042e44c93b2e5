import { replaceEqualDeep } from '@tanstack/react-query';
import { memo as memoize } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemoOccurrence } from '@domain/memos/memo-occurrences';
import { isSeries } from '@domain/memos/memo-series';
import { PersonAvatar } from '@src/components/tree/PersonAvatar';
import { useSession } from '@src/hooks/auth/useSession';
import { useMemoActions } from '@src/hooks/memos/useMemoActions';
import { usePeople } from '@src/hooks/tree/usePeople';
import type { Clock } from '@src/hooks/useClock';
import { useAppNavigation } from '@src/navigation/routes';
import { CheckCircle, ListRow, StatusBadge, Tag } from '@src/ui';

import { KindTile } from '../KindTile';
import { OccurrenceSummary } from './OccurrenceSummary';

interface Props {
  occurrence: MemoOccurrence;
  clock: Clock;
  showsDate: boolean;
}

/** Each read builds new objects, and an inserted row defeats the query's sharing by index. */
function arePropsEqual(previous: Props, next: Props): boolean {
  return replaceEqualDeep(previous, next) === previous;
}

/** One occurrence in a list, which one tap marks done. */
export const OccurrenceRow = memoize(function OccurrenceRow({
  occurrence,
  clock,
  showsDate,
}: Props) {
  const { t } = useTranslation('memos');
  const navigation = useAppNavigation();
  const { userId } = useSession();
  const { getPerson } = usePeople();
  const { applyAction, completeWithUndo } = useMemoActions();
  const { memo, occurrenceDate, details, status, state, viewerDate } = occurrence;
  const assignee = getPerson(details.assigneePersonId);

  function openDetail() {
    navigation.navigate('MemoDetail', { memoId: memo.id, occurrenceDate });
  }

  /** A stray tap must not erase another member's completion, so that one opens the detail. */
  function toggleDone() {
    if (status === 'open') void completeWithUndo(occurrence);
    else if (state?.doneBy === userId) void applyAction(occurrence, 'reopen');
    else openDetail();
  }

  function renderStatus() {
    if (status === 'confirmed') return <StatusBadge label={t('status.confirmed')} />;
    if (status === 'skipped') return <Tag tone="muted" label={t('status.skipped')} />;
    const isMissed = status === 'open' && viewerDate < clock.today && isSeries(memo);
    return (
      <>
        {isMissed ? (
          <Tag tone="warning" label={t('status.missed')} />
        ) : (
          assignee && <PersonAvatar person={assignee} size={28} label={assignee.label} />
        )}
        <CheckCircle
          label={t('row.markDone', { title: details.title })}
          isChecked={status === 'done'}
          onPress={toggleDone}
        />
      </>
    );
  }

  return (
    <ListRow
      leading={<KindTile kind={details.kind} />}
      title={details.title}
      titleLineCount={3}
      subtitle={<OccurrenceSummary occurrence={occurrence} clock={clock} showsDate={showsDate} />}
      trailing={renderStatus()}
      onPress={openDetail}
    />
  );
}, arePropsEqual);

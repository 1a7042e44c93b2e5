import type { OccurrenceState } from '@domain/memos/memo-records';
import { useSentenceContext } from '@src/hooks/memos/useSentenceContext';
import { CardGroup, ListRow, StatusBadge } from '@src/ui';

interface Props {
  state: OccurrenceState;
}

/** Who completed or skipped an occurrence, and who confirmed it. An open one draws nothing. */
export function StatusCard({ state: { status, doneBy, doneAt, confirmedBy, confirmedAt } }: Props) {
  const { t, format, getUserName } = useSentenceContext();
  const isSkipped = status === 'skipped';
  return (
    <CardGroup>
      {doneBy && doneAt && (
        <ListRow
          icon={isSkipped ? 'play-skip-forward-circle' : 'checkmark-circle'}
          iconTone={isSkipped ? 'muted' : 'success'}
          title={t(isSkipped ? 'detail.skippedBy' : 'detail.doneBy', {
            name: getUserName(doneBy, 'object'),
          })}
          subtitle={format.formatDayAndTime(doneAt)}
        />
      )}
      {confirmedBy && confirmedAt && (
        <ListRow
          icon="checkmark-done-circle"
          iconTone="success"
          title={t('detail.confirmedBy', { name: getUserName(confirmedBy, 'object') })}
          subtitle={format.formatDayAndTime(confirmedAt)}
          trailing={<StatusBadge label={t('status.confirmed')} />}
        />
      )}
    </CardGroup>
  );
}

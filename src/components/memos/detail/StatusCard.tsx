import type { OccurrenceState } from '@domain/memos/memo-records';
import { useSentenceContext } from '@src/hooks/memos/useSentenceContext';
import { usePeople } from '@src/hooks/tree/usePeople';
import { CardGroup, ListRow, StatusBadge } from '@src/ui';

interface Props {
  state: OccurrenceState;
}

/** Who completed or skipped an occurrence, and who confirmed it. An open one draws nothing. */
export function StatusCard({ state: { status, doneBy, doneAt, confirmedBy, confirmedAt } }: Props) {
  const { t, format, getUserName } = useSentenceContext();
  const { getPersonByUserId } = usePeople();
  const isSkipped = status === 'skipped';

  /** The title has a person's name or their term, so this line adds the other. */
  function describeAction(userId: string, actedAt: string): string {
    const person = getPersonByUserId(userId);
    const omittedParts =
      person && !person.isViewer
        ? [person.name, person.term].filter((part) => !person.spokenName.includes(part))
        : [];
    return [...omittedParts, format.formatDayAndTime(actedAt)].join(' · ');
  }

  return (
    <CardGroup>
      {doneBy && doneAt && (
        <ListRow
          icon={isSkipped ? 'play-skip-forward-circle' : 'checkmark-circle'}
          iconTone={isSkipped ? 'muted' : 'success'}
          title={t(isSkipped ? 'detail.skippedBy' : 'detail.doneBy', {
            name: getUserName(doneBy, 'object'),
          })}
          subtitle={describeAction(doneBy, doneAt)}
        />
      )}
      {confirmedBy && confirmedAt && (
        <ListRow
          icon="checkmark-done-circle"
          iconTone="success"
          title={t('detail.confirmedBy', { name: getUserName(confirmedBy, 'object') })}
          subtitle={describeAction(confirmedBy, confirmedAt)}
          trailing={<StatusBadge label={t('status.confirmed')} />}
        />
      )}
    </CardGroup>
  );
}

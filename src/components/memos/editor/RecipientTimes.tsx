import { isValidLocalDateTime } from '@domain/local-date';
import type { MemoInput } from '@domain/memos/memo-input';
import { convertInstantToLocal, convertLocalToEpochMs } from '@domain/time-zone';
import { useSentenceContext } from '@src/hooks/memos/useSentenceContext';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { useRecords } from '@src/hooks/sync/useRecords';
import { useClock } from '@src/hooks/useClock';
import { describeOtherTime } from '@src/models/memos/scheduleText';
import { Text } from '@src/ui';

interface Props {
  input: MemoInput;
  /** The users who will be reminded. */
  recipientIds: string[];
}

/** The start as each recipient and the viewer will see it, where that differs, and a past start. */
export function RecipientTimes({ input, recipientIds }: Props) {
  const context = useSentenceContext();
  const { t, format, getUserName } = context;
  const { now, zone: deviceZone } = useClock();
  const { member: viewer } = useSpace();
  const members = useRecords('member').data ?? [];
  if (input.isAllDay || !isValidLocalDateTime(input.startLocal)) return null;

  const startMs = convertLocalToEpochMs(input.startLocal, input.zone);
  const otherRecipients = members.filter(
    ({ id, status }) => status === 'active' && id !== viewer.id && recipientIds.includes(id),
  );
  const namesByLocal = new Map<string, string[]>();
  for (const { id, timeZone } of [...otherRecipients, { id: viewer.id, timeZone: deviceZone }]) {
    const local = convertInstantToLocal(startMs, timeZone);
    namesByLocal.set(local, [...(namesByLocal.get(local) ?? []), getUserName(id, 'object')]);
  }
  const lines = [...namesByLocal].map(([local, names]) =>
    t('editor.timeFor', {
      time: describeOtherTime(local, input.startLocal, context),
      names: format.formatList(names),
    }),
  );

  return (
    <>
      {[...namesByLocal.keys()].some((local) => local !== input.startLocal) && (
        <Text variant="secondary" tone="muted" className="pb-1.5">
          {lines.join('\n')}
        </Text>
      )}
      {input.repeat === 'none' && startMs < now.getTime() && (
        <Text variant="secondary" tone="warning" className="pb-1.5">
          {t('editor.pastTime')}
        </Text>
      )}
    </>
  );
}

import { isValidLocalDateTime } from '@domain/local-date';
import type { MemoInput } from '@domain/memos/memo-input';
import { convertInstantToLocal, convertLocalToEpochMs } from '@domain/time-zone';
import { useTextContext } from '@src/hooks/memos/useTextContext';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { useRecords } from '@src/hooks/sync/useRecords';
import { usePeople } from '@src/hooks/tree/usePeople';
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
  const context = useTextContext();
  const { t } = context;
  const { now, zone: deviceZone } = useClock();
  const { member: viewer } = useSpace();
  const { getPersonByUserId } = usePeople();
  const members = useRecords('member').data ?? [];
  if (input.isAllDay || !isValidLocalDateTime(input.startLocal)) return null;

  const startMs = convertLocalToEpochMs(input.startLocal, input.zone);
  const otherRecipients = members.filter(
    ({ id, status }) => status === 'active' && id !== viewer.id && recipientIds.includes(id),
  );
  const times = [...otherRecipients, { id: viewer.id, timeZone: deviceZone }].map(
    ({ id, timeZone }) => {
      const local = convertInstantToLocal(startMs, timeZone);
      const time = describeOtherTime(local, input.startLocal, context);
      const text =
        id === viewer.id
          ? t('editor.timeForYou', { time })
          : t('editor.timeForPerson', { time, name: getPersonByUserId(id)?.spokenName ?? '' });
      return { local, text };
    },
  );

  return (
    <>
      {times.some(({ local }) => local !== input.startLocal) && (
        <Text variant="secondary" tone="muted" className="pb-1.5">
          {times.map(({ text }) => text).join(' · ')}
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

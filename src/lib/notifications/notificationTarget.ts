import type { NotificationData } from '@src/adapters/notifications';
import { getDeviceTimeZone } from '@src/lib/deviceTimeZone';
import type { SqlReader } from '@src/store/localDatabase';
import { readOccurrence } from '@src/store/memos/occurrenceQueries';
import { openAccountScreen, openSpace, type Destination } from '@src/store/navigationRequest';
import { RecordReader } from '@src/store/recordReader';

function getDestination({ type, id, chatId, occurrenceDate }: NotificationData): Destination {
  if (chatId) return { name: 'ChatRoom', params: { chatId } };
  if (type === 'memo' && id) return { name: 'MemoDetail', params: { memoId: id, occurrenceDate } };
  return { name: type === 'joinRequest' ? 'Members' : 'Home' };
}

/** Shows what a notification is about. An invitation's recipient is not yet in its space. */
export function openNotificationTarget(spaceId: string, data: NotificationData): void {
  if (data.type === 'invitation') openAccountScreen({ name: 'SpaceList' });
  else openSpace(spaceId, getDestination(data));
}

/** The occurrence that a memo's notification is about, or null once it is gone from this phone. */
export async function readNotifiedOccurrence(
  database: SqlReader,
  { spaceId, id, occurrenceDate }: NotificationData,
) {
  if (!spaceId || !id || !occurrenceDate) return null;
  const reader = new RecordReader(database, spaceId);
  const memo = await reader.findRecord('memo', id);
  return memo && readOccurrence(reader, memo, occurrenceDate, getDeviceTimeZone());
}

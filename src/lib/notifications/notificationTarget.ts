import type { NotificationData } from '@src/adapters/notifications';
import { getDeviceTimeZone } from '@src/lib/deviceTimeZone';
import type { SqlReader } from '@src/store/localDatabase';
import { readOccurrence } from '@src/store/memos/occurrenceQueries';
import type { Destination } from '@src/store/navigationRequest';
import { RecordReader } from '@src/store/recordReader';

/** The screen that a tap opens in the notification's space. */
export function getDestination({ type, id, occurrenceDate }: NotificationData): Destination {
  if (type === 'memo' && id) return { name: 'MemoDetail', params: { memoId: id, occurrenceDate } };
  return { name: 'Home' };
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

import dayjs from 'dayjs';

import { suggestDate } from '@src/models/memos/suggestDate';

function toLocalTime(instant: string | Date): string {
  return dayjs(instant).format('YYYY-MM-DDTHH:mm');
}

/** Returns the local time that `text` names, read as of `sentAt`, unless that time has passed. */
export function findUpcomingTime(text: string, sentAt: string, now: Date): string | undefined {
  const suggestion = suggestDate(text, toLocalTime(sentAt));
  const isUpcoming = suggestion?.hasTime && suggestion.startLocal >= toLocalTime(now);
  return isUpcoming ? suggestion.startLocal : undefined;
}

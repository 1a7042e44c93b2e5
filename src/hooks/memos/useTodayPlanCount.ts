import { useSpaceQuery } from '@src/hooks/sync/useRecords';
import { useClock } from '@src/hooks/useClock';
import { readOccurrences } from '@src/store/memos/occurrenceQueries';

/** Returns how many of a space's memos fall on today, without skipped ones. 0 while it is read. */
export function useTodayPlanCount(spaceId: string): number {
  const { today, zone } = useClock();
  const query = useSpaceQuery({
    spaceId,
    key: ['todayPlanCount', today, zone],
    topics: ['memo', 'occurrenceState'],
    readData: async (reader) => {
      const occurrences = await readOccurrences(
        reader,
        { firstDate: today, lastDate: today },
        zone,
      );
      return occurrences.filter(({ status }) => status !== 'skipped').length;
    },
  });
  return query.data ?? 0;
}

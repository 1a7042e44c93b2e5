import { useDatabaseQuery } from '@src/hooks/sync/useDatabaseQuery';
import { RecordReader } from '@src/store/recordReader';

import { useSpaces } from './useSpaces';

/** Returns the user's colour outside any space: the one that they have in their first. */
export function useOwnColorIndex(): number {
  const firstSpace = useSpaces().data?.[0];
  const [spaceId, personId] = [firstSpace?.space.id, firstSpace?.member.personId];
  const { data: person } = useDatabaseQuery({
    key: ['ownPerson', personId],
    spaceId,
    topics: ['person'],
    readData: async (database) =>
      spaceId && personId
        ? new RecordReader(database, spaceId).findRecord('person', personId)
        : null,
  });
  return person?.colorIndex ?? 0;
}

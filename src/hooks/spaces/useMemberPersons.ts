import { useSpaceQuery } from '@src/hooks/sync/useRecords';
import type { Person } from '@src/lib/api/generated';

/** Returns the tree nodes of a space's active members, in the order that they joined. */
export function useMemberPersons(spaceId: string): Person[] {
  const query = useSpaceQuery({
    key: ['memberPersons'],
    spaceId,
    topics: ['member', 'person'],
    async readData(reader) {
      const members = (await reader.listRecords('member'))
        .filter((member) => member.status === 'active')
        .sort(
          (first, second) =>
            first.joinedAt.localeCompare(second.joinedAt) || first.version - second.version,
        );
      const persons = await reader.listRecords('person', {
        ids: members.map((member) => member.personId),
      });
      return members.flatMap((member) => persons.filter((person) => person.id === member.personId));
    },
  });
  return query.data ?? [];
}

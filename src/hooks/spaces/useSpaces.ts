import type { UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@src/hooks/auth/useSession';
import { useDatabaseQuery } from '@src/hooks/sync/useDatabaseQuery';
import type { LocalDatabase } from '@src/store/localDatabase';
import { RecordReader } from '@src/store/recordReader';
import type { StoredRecord } from '@src/store/records';
import { listSpaceStates } from '@src/store/spaceStateTable';

export interface UserSpace {
  space: StoredRecord<'space'>;
  /** The signed-in user's membership. */
  member: StoredRecord<'member'>;
}

async function listUserSpaces(database: LocalDatabase, userId: string): Promise<UserSpace[]> {
  const userSpaces: UserSpace[] = [];
  for (const { spaceId } of await listSpaceStates(database)) {
    const reader = new RecordReader(database, spaceId);
    const [space, member] = await Promise.all([
      reader.findRecord('space', spaceId),
      reader.findRecord('member', userId),
    ]);
    if (space && member) userSpaces.push({ space, member });
  }
  return userSpaces.sort((first, second) =>
    first.member.joinedAt.localeCompare(second.member.joinedAt),
  );
}

/** Lists the spaces on this device, in the order that the user joined them. */
export function useSpaces(): UseQueryResult<UserSpace[]> {
  const { userId } = useSession();
  return useDatabaseQuery({
    key: ['spaces'],
    topics: ['space', 'member'],
    readData: (database) => listUserSpaces(database, userId),
  });
}

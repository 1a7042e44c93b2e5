import { use } from 'react';

import { usePhotoSource } from '@src/hooks/settings/usePhotoSource';
import { SpaceContext } from '@src/hooks/spaces/useSpace';
import { useSpaces } from '@src/hooks/spaces/useSpaces';
import { useDatabaseQuery } from '@src/hooks/sync/useDatabaseQuery';
import type { User } from '@src/lib/api/generated';
import { RecordReader } from '@src/store/recordReader';
import { Avatar } from '@src/ui';

interface Props {
  user: User;
  size?: number;
}

/** The signed-in user's avatar, in the colour that they have in the open or first space. */
export function UserAvatar({ user, size }: Props) {
  const spaces = useSpaces();
  const userSpace = use(SpaceContext) ?? spaces.data?.[0] ?? null;
  const { data: person } = useDatabaseQuery({
    key: ['ownPerson', userSpace?.member.personId],
    topics: ['person'],
    readData: async (database) =>
      userSpace &&
      new RecordReader(database, userSpace.space.id).findRecord(
        'person',
        userSpace.member.personId,
      ),
  });
  const source = usePhotoSource(user.photoId);
  return (
    <Avatar
      name={user.displayName}
      colorIndex={person?.colorIndex ?? 0}
      source={source}
      size={size}
    />
  );
}

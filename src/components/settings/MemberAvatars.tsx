import { useMemo } from 'react';

import { useSession } from '@src/hooks/auth/useSession';
import { createPhotoSource } from '@src/hooks/settings/usePhotoSource';
import type { Person } from '@src/lib/api/generated';
import { AvatarStack } from '@src/ui';

interface Props {
  persons: readonly Person[];
}

/** An `AvatarStack` with each person's profile photo. */
export function MemberAvatars({ persons }: Props) {
  const { api, tokens } = useSession();
  const accessToken = tokens.currentAccessToken;
  const people = useMemo(
    () =>
      persons.map(({ name, colorIndex, photoId }) => ({
        name,
        colorIndex,
        source: photoId ? createPhotoSource(api.apiUrl, accessToken, photoId) : null,
      })),
    [accessToken, api, persons],
  );
  return <AvatarStack people={people} />;
}

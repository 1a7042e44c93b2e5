import type { ComponentProps } from 'react';

import { usePhotoSource } from '@src/hooks/settings/usePhotoSource';
import { Avatar, type AvatarSubject } from '@src/ui';

interface Props extends Omit<ComponentProps<typeof Avatar>, keyof AvatarSubject> {
  /** Undefined, as for a deleted account, shows a person icon. */
  person: (AvatarSubject & { photoId?: string | null }) | undefined;
}

/** A person's profile photo, or their initial on the colour that they keep everywhere. */
export function PersonAvatar({ person, ...avatarProps }: Props) {
  const source = usePhotoSource(person?.photoId);
  return (
    <Avatar
      name={person?.name ?? ''}
      colorIndex={person?.colorIndex ?? 0}
      source={source}
      {...avatarProps}
    />
  );
}

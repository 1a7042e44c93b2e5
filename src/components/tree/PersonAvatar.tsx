import type { ComponentProps } from 'react';

import { Avatar, type AvatarSubject } from '@src/ui';

interface Props extends Omit<ComponentProps<typeof Avatar>, keyof AvatarSubject> {
  /** Undefined, as for a deleted account, shows a person icon. */
  person: AvatarSubject | undefined;
}

/** A person's initial on the colour that they keep everywhere. */
export function PersonAvatar({ person, ...avatarProps }: Props) {
  return <Avatar name={person?.name ?? ''} colorIndex={person?.colorIndex ?? 0} {...avatarProps} />;
}

import { useEffect } from 'react';

import { useAccountSettingsSync } from '@src/hooks/auth/useAccountSettingsSync';
import { useReminderZoneSync } from '@src/hooks/reminders/useReminderZoneSync';
import { useErasedSpaceNotice } from '@src/hooks/spaces/useErasedSpaceNotice';
import { SpaceContext } from '@src/hooks/spaces/useSpace';
import { SpaceIdContext } from '@src/hooks/spaces/useSpaceId';
import { useSpaces } from '@src/hooks/spaces/useSpaces';
import { usePreference } from '@src/hooks/usePreference';
import { closeConfirmDialog } from '@src/ui';

import { RootNavigator } from './RootNavigator';

/** Opens the last-used space while the user is a member of it, and otherwise the space list. */
export function SpaceNavigator() {
  useAccountSettingsSync();
  useReminderZoneSync();
  useErasedSpaceNotice();
  const lastSpaceId = usePreference('lastSpaceId');
  const spaces = useSpaces();
  const userSpace = spaces.data?.find(({ space }) => space.id === lastSpaceId) ?? null;
  const spaceId = userSpace?.space.id ?? null;
  // A dialog must not outlive the screens of the space that it would act on.
  useEffect(() => () => closeConfirmDialog(false), [spaceId]);
  if (spaces.isPending) return null;

  return (
    <SpaceIdContext value={spaceId}>
      <SpaceContext value={userSpace}>
        <RootNavigator key={spaceId} spaceId={spaceId} />
      </SpaceContext>
    </SpaceIdContext>
  );
}

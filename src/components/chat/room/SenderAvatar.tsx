import { useEffect, useRef } from 'react';

import { PersonAvatar } from '@src/components/tree/PersonAvatar';
import { usePeople } from '@src/hooks/tree/usePeople';
import { Touchable } from '@src/ui';

import { useRoomActions } from './roomContext';

const DOUBLE_TAP_INTERVAL_MS = 300;

interface Props {
  userId: string;
}

/** A double tap nudges the sender. A single tap opens their menu, which has Nudge too. */
export function SenderAvatar({ userId }: Props) {
  const { getPersonByUserId, getUserLabel } = usePeople();
  const { nudgeMember, openMemberMenu } = useRoomActions();
  const tapTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(tapTimerRef.current), []);

  function handlePress() {
    if (tapTimerRef.current) {
      clearTimeout(tapTimerRef.current);
      tapTimerRef.current = undefined;
      nudgeMember(userId);
      return;
    }
    tapTimerRef.current = setTimeout(() => {
      tapTimerRef.current = undefined;
      openMemberMenu(userId);
    }, DOUBLE_TAP_INTERVAL_MS);
  }

  return (
    <Touchable aria-label={getUserLabel(userId)} onPress={handlePress} className="h-11 w-11">
      <PersonAvatar person={getPersonByUserId(userId)} size={36} />
    </Touchable>
  );
}

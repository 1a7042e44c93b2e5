import type { ReactNode } from 'react';

import { useVoicePlayerState, VoicePlayerContext } from '@src/hooks/chat/useVoicePlayer';

interface Props {
  children: ReactNode;
}

/** Holds the player's state, so that its ticks render only the components that read it. */
export function VoicePlayerProvider({ children }: Props) {
  const player = useVoicePlayerState();
  return <VoicePlayerContext value={player}>{children}</VoicePlayerContext>;
}

import { createContext, use } from 'react';

/** Null while no space is open. */
export const SpaceIdContext = createContext<string | null>(null);

export function useSpaceId(): string {
  const spaceId = use(SpaceIdContext);
  if (!spaceId) throw new Error('useSpaceId was called while no space is open');
  return spaceId;
}

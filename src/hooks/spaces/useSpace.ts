import { createContext, use } from 'react';

import { hasAdminPowers } from '@domain/spaces';

import type { UserSpace } from './useSpaces';

/** Null while no space is open. */
export const SpaceContext = createContext<UserSpace | null>(null);

/** Returns the open space and the user's membership of it. `isAdmin` includes the creator. */
export function useSpace(): UserSpace & { isAdmin: boolean } {
  const userSpace = use(SpaceContext);
  if (!userSpace) throw new Error('useSpace was called while no space is open');
  return { ...userSpace, isAdmin: hasAdminPowers(userSpace.member.role) };
}

import { useSetting } from '@src/hooks/sync/useSetting';
import type { User } from '@src/lib/api/generated';
import { USER_SETTING_KEY } from '@src/lib/sync/syncEngine';

/** Returns the signed-in user's account details, or null before this device's first sync. */
export function useUser(): User | null {
  return useSetting<User>(USER_SETTING_KEY).data ?? null;
}

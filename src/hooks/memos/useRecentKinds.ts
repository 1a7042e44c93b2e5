import { useSession } from '@src/hooks/auth/useSession';
import { useSetting } from '@src/hooks/sync/useSetting';
import { writeSetting } from '@src/store/settingTable';

const SETTING_KEY = 'recentMemoKinds';
const MAX_RECENT_KIND_COUNT = 4;

/** The kinds of the memos that the user saved last on this device, most recent first. */
export function useRecentKinds() {
  const { database } = useSession();
  const recentKinds = useSetting<number[]>(SETTING_KEY).data ?? [];
  return {
    recentKinds,
    addRecentKind: (kind: number) =>
      writeSetting(
        database,
        SETTING_KEY,
        [...new Set([kind, ...recentKinds])].slice(0, MAX_RECENT_KIND_COUNT),
      ),
  };
}

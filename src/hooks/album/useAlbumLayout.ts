import { useSession } from '@src/hooks/auth/useSession';
import { useSetting } from '@src/hooks/sync/useSetting';
import type { AlbumLayout } from '@src/models/album/albumRows';
import { writeSetting } from '@src/store/settingTable';

const SETTING_KEY = 'album.layout';

/** The user's choice of grid or timeline, which the device remembers. */
export function useAlbumLayout() {
  const { database } = useSession();
  const layout = useSetting<AlbumLayout>(SETTING_KEY).data ?? 'grid';
  const toggleLayout = () =>
    writeSetting(database, SETTING_KEY, layout === 'grid' ? 'timeline' : 'grid');
  return { layout, toggleLayout };
}

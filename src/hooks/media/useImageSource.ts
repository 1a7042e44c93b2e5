import { useQuery } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useMemo, useState } from 'react';

import { useAdapters } from '@src/adapters/AdaptersContext';
import type { MediaVariant } from '@src/adapters/files';
import { useSession } from '@src/hooks/auth/useSession';
import { useIsOffline } from '@src/hooks/sync/useSyncStatus';
import { createMediaSource, type MediaReference } from '@src/lib/media/mediaSource';

interface Failure {
  source: ImageSource | null;
  wasOffline: boolean;
}

/** Returns the local file while an attachment is queued, and otherwise the authorized address. */
export function useImageSource({ id, kind, thumbhash }: MediaReference, variant: MediaVariant) {
  const { files } = useAdapters();
  const { api, tokens } = useSession();
  const isOffline = useIsOffline();
  const [failure, setFailure] = useState<Failure | null>(null);

  // Only the server makes a thumbhash, so a file that has one needs no lookup.
  const mayBeLocal = !thumbhash;
  const localFile = useQuery({
    queryKey: ['attachmentImage', id],
    queryFn: () => files.findAttachmentUri(id, kind === 'video' ? 'thumbnail' : 'original'),
    enabled: mayBeLocal,
    gcTime: 0,
  });
  const localUri = mayBeLocal ? localFile.data : null;
  const isLookingUp = mayBeLocal && localFile.isPending;

  const accessToken = tokens.currentAccessToken;
  const source = useMemo((): ImageSource | null => {
    if (isLookingUp) return null;
    if (localUri) return { uri: localUri };
    // The key leaves the token out, so the cache outlives a rotation and serves offline.
    return {
      ...createMediaSource(api.apiUrl, accessToken, id, variant),
      cacheKey: `${id}/${variant}`,
    };
  }, [api, accessToken, id, variant, localUri, isLookingUp]);

  /** An expired token or a sent attachment gives a new source, which is then tried. */
  async function handleError() {
    await (localUri ? localFile.refetch() : tokens.getAccessToken().catch(() => undefined));
    setFailure({ source, wasOffline: isOffline });
  }

  // A failed source is tried again when the connection changes.
  const hasFailed = failure?.source === source && failure.wasOffline === isOffline;
  return { source: hasFailed ? null : source, hasFailed, handleError };
}

import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { useSession } from '@src/hooks/auth/useSession';

/** The cache key leaves the token out, so the cached photo outlives a rotation and serves offline. */
export function createPhotoSource(
  apiUrl: string,
  accessToken: string,
  photoId: string,
): ImageSource {
  return {
    uri: `${apiUrl}/profile-photos/${photoId}`,
    headers: { Authorization: `Bearer ${accessToken}` },
    cacheKey: photoId,
  };
}

/** Returns a profile photo as an `Avatar`'s `source`. */
export function usePhotoSource(photoId: string | null | undefined): ImageSource | null {
  const { api, tokens } = useSession();
  const accessToken = tokens.currentAccessToken;
  return useMemo(
    () => (photoId ? createPhotoSource(api.apiUrl, accessToken, photoId) : null),
    [accessToken, api, photoId],
  );
}

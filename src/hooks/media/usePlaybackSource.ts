import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAdapters } from '@src/adapters/AdaptersContext';
import type { FileSource } from '@src/adapters/files';
import { useSession } from '@src/hooks/auth/useSession';
import { createMediaSource } from '@src/lib/media/mediaSource';

/** Resolves a source for a video or audio player: the queued local file, or the server's. */
export function usePlaybackSource(mediaId: string, isEnabled = true): UseQueryResult<FileSource> {
  const { files } = useAdapters();
  const { api, tokens } = useSession();
  return useQuery({
    queryKey: ['playbackSource', mediaId],
    enabled: isEnabled,
    // The source holds a token, so it is neither replaced during playback nor kept afterwards.
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
    queryFn: async () => {
      const localUri = await files.findAttachmentUri(mediaId, 'original');
      if (localUri) return { uri: localUri };
      const accessToken = await tokens.getAccessToken();
      return files.getPlaybackSource(
        createMediaSource(api.apiUrl, accessToken, mediaId, 'original'),
      );
    },
  });
}

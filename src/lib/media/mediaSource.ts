import type { FileSource, MediaVariant } from '@src/adapters/files';
import type { MediaSummary } from '@src/lib/api/generated';

/** A file's ID, with as much of its summary as the record holds. A bare ID stands for a photo. */
export type MediaReference = Pick<MediaSummary, 'id'> & Partial<MediaSummary>;

export function createMediaSource(
  apiUrl: string,
  accessToken: string,
  mediaId: string,
  variant: MediaVariant,
): FileSource {
  return {
    uri: `${apiUrl}/media/${mediaId}${variant === 'thumbnail' ? '/thumbnail' : ''}`,
    headers: { Authorization: `Bearer ${accessToken}` },
  };
}

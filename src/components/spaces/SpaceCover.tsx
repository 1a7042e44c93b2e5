import { MediaImage } from '@src/components/media/MediaImage';
import type { Space } from '@src/lib/api/generated';
import { CoverArt } from '@src/ui';

interface Props {
  space: Pick<Space, 'coverPreset' | 'coverPhoto'>;
  /** The size and corners, such as `h-28`. */
  className: string;
}

/** A space's cover photo, or its drawn cover when it has none. */
export function SpaceCover({ space, className }: Props) {
  return space.coverPhoto ? (
    <MediaImage media={space.coverPhoto} className={className} />
  ) : (
    <CoverArt preset={space.coverPreset} className={className} />
  );
}

import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@src/ui';

const CELLS = [0, 1, 2];

/** The shape of the grid while it loads. */
export function AlbumSkeleton() {
  return (
    <SkeletonGroup className="gap-1 px-4 pt-4">
      <Skeleton width={130} height={18} className="mb-2 rounded-tile" />
      {CELLS.map((row) => (
        <View key={row} className="flex-row gap-1">
          {CELLS.map((column) => (
            <Skeleton key={column} className="aspect-square flex-1 rounded-tile" />
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}

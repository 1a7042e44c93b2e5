import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@src/ui';

/** Empty bubbles, while a room's messages are read. */
export function RoomSkeleton() {
  return (
    <View className="flex-1 justify-end p-4">
      <SkeletonGroup className="gap-3">
        <Skeleton width={200} height={44} className="ml-11 rounded-card" />
        <Skeleton width={140} height={44} className="ml-11 rounded-card" />
        <Skeleton width={180} height={44} className="self-end rounded-card" />
      </SkeletonGroup>
    </View>
  );
}

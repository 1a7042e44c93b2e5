import { View, type DimensionValue } from 'react-native';

interface Props {
  width?: DimensionValue;
  height?: DimensionValue;
  /** Replaces the default corner radius, and adds layout. */
  className?: string;
}

/** A grey block in the shape of content that is loading. Put blocks in a `SkeletonGroup`. */
export function Skeleton({ width, height, className = 'rounded-tile' }: Props) {
  return <View className={`bg-border ${className}`} style={{ width, height }} />;
}

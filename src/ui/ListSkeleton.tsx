import { View } from 'react-native';

import { CardGroup } from './CardGroup';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

interface Props {
  rowCount?: number;
  /** Adds the placeholder of a `HeroCard` above the rows. */
  hasHero?: boolean;
  className?: string;
}

/** The loading state of a list of card rows. */
export function ListSkeleton({ rowCount = 5, hasHero = false, className = '' }: Props) {
  return (
    <SkeletonGroup className={`gap-4 ${className}`}>
      {hasHero && <Skeleton height={140} className="rounded-hero" />}
      <CardGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 px-3.5 py-3">
            <Skeleton width={40} height={40} />
            <View className="flex-1 gap-2">
              <Skeleton width={index % 2 === 0 ? '70%' : '55%'} height={14} />
              <Skeleton width="40%" height={10} />
            </View>
          </View>
        ))}
      </CardGroup>
    </SkeletonGroup>
  );
}

import { View } from 'react-native';

import { MemberAvatars } from '@src/components/settings/MemberAvatars';
import { useMemberPersons } from '@src/hooks/spaces/useMemberPersons';
import type { Space } from '@src/lib/api/generated';
import { Card, Text } from '@src/ui';

import { SpaceCover } from './SpaceCover';

interface Props {
  space: Space;
  /** The line below the name. */
  summary: string;
  onPress: () => void;
}

/** A space's cover above its name and members. */
export function SpaceCoverCard({ space, summary, onPress }: Props) {
  const persons = useMemberPersons(space.id);
  return (
    <Card isPadded={false} onPress={onPress} accessibilityLabel={`${space.name}, ${summary}`}>
      <SpaceCover space={space} className="h-28" />
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2 px-3.5 py-3">
        <View className="shrink grow basis-36 gap-0.5">
          <Text variant="barTitle" numberOfLines={2}>
            {space.name}
          </Text>
          <Text variant="secondary" tone="muted">
            {summary}
          </Text>
        </View>
        <MemberAvatars persons={persons} />
      </View>
    </Card>
  );
}

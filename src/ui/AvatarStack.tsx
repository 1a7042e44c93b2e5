import { View } from 'react-native';

import { useFormat } from '@src/i18n';

import { Avatar, type AvatarSubject } from './Avatar';
import { Text } from './Text';

interface Props {
  people: readonly AvatarSubject[];
  /** People past this count are shown as "+N". */
  maxCount?: number;
  size?: number;
}

/** Overlapping avatars, read out as a list of names. */
export function AvatarStack({ people, maxCount = 4, size = 30 }: Props) {
  const { formatList } = useFormat();
  const hiddenCount = people.length - maxCount;
  return (
    <View
      accessible
      role="img"
      aria-label={formatList(people.map((person) => person.name))}
      className="flex-row items-center"
    >
      {people.slice(0, maxCount).map(({ name, colorIndex, source }, index) => (
        <View key={index} style={index > 0 && { marginLeft: -size / 6 }}>
          <Avatar name={name} colorIndex={colorIndex} source={source} size={size} ring="surface" />
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text variant="secondaryStrong" tone="muted" className="ml-1.5">
          {`+${hiddenCount}`}
        </Text>
      )}
    </View>
  );
}

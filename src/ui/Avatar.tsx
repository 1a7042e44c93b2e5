import { Image, type ImageSource } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { getAccentName, useTheme } from '@src/theme';

import { Icon } from './Icon';
import { getInitial } from './initial';
import { Text } from './Text';

export interface AvatarSubject {
  /** An empty name shows a person icon. */
  name: string;
  colorIndex: number;
  /** A photo, drawn over the initial once it loads. */
  source?: ImageSource | null;
}

interface Props extends AvatarSubject {
  size?: number;
  /** Draws a ring outside the avatar without changing its layout size. */
  ring?: 'selected' | 'surface';
  /** Set only where no adjacent text names the person; without it the avatar is decorative. */
  label?: string;
}

/** A person's photo, or their initial on their own colour. */
export function Avatar({ name, colorIndex, source, size = 40, ring, label }: Props) {
  const { accents, colors } = useTheme();
  const initial = getInitial(name);
  const ringShadows = {
    surface: `0 0 0 2px ${colors.surface}`,
    selected: `0 0 0 2px ${colors.surface}, 0 0 0 4px ${colors.primary}`,
  };
  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
      className="items-center justify-center rounded-full"
      style={{
        width: size,
        height: size,
        backgroundColor: accents[getAccentName(colorIndex)].color,
        boxShadow: ring && ringShadows[ring],
      }}
    >
      {initial ? (
        <Text
          variant="bodyStrong"
          tone="inverse"
          allowFontScaling={false}
          style={{ fontSize: Math.round(size * 0.43), lineHeight: Math.round(size * 0.6) }}
        >
          {initial}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} tone="inverse" />
      )}
      {source && (
        <Image
          source={source}
          recyclingKey={source.uri}
          style={[StyleSheet.absoluteFill, { borderRadius: size / 2 }]}
        />
      )}
    </View>
  );
}

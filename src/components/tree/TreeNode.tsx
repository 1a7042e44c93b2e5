import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Relative } from '@src/models/tree/familyDirectory';
import { NODE_HEIGHT, NODE_WIDTH, type Point } from '@src/models/tree/layout/geometry';
import { useTheme } from '@src/theme';
import { Icon, Text, Touchable } from '@src/ui';

import { PersonAvatar } from './PersonAvatar';

const AVATAR_SIZE = 38;

interface Props {
  person: Relative;
  centre: Point;
  onPress: (personId: string) => void;
}

/** A card has a fixed size, so a long term gets a smaller font. A Chinese character counts double. */
function getTermFontSize(term: string): number {
  const width = term.replace(/[\u2e80-\uffff]/g, 'xx').length;
  if (width <= 10) return 14;
  return width <= 11 ? 12 : 10.5;
}

/** One person's card. The canvas's zoom follows the text-size settings, so its text does not. */
export const TreeNode = memo(function TreeNode({ person, centre, onPress }: Props) {
  const { t } = useTranslation('tree');
  const { edgeStyle } = useTheme();
  const fontSize = getTermFontSize(person.term);
  const accountClassName = person.isActiveMember ? '' : 'border border-dashed border-outline';
  return (
    <Touchable
      aria-label={person.isViewer ? `${person.name} · ${person.term}` : person.label}
      onPress={() => onPress(person.id)}
      className={`absolute items-center justify-center rounded-card px-0.5 ${
        person.isPlaceholder ? 'bg-background' : 'bg-surface'
      } ${person.isViewer ? 'border-[2.5px] border-primary' : accountClassName}`}
      style={[
        person.isActiveMember && !person.isViewer && edgeStyle,
        {
          left: centre.x - NODE_WIDTH / 2,
          top: centre.y - NODE_HEIGHT / 2,
          width: NODE_WIDTH,
          height: NODE_HEIGHT,
        },
      ]}
    >
      {person.isPlaceholder ? (
        <View
          className="items-center justify-center rounded-full bg-primary-tint"
          style={{ width: AVATAR_SIZE, height: AVATAR_SIZE }}
        >
          <Icon name="add" size={20} tone="primary" />
        </View>
      ) : (
        <PersonAvatar person={person} size={AVATAR_SIZE} />
      )}
      <Text
        variant="sectionTitle"
        allowFontScaling={false}
        numberOfLines={2}
        className="mt-1 text-center"
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.25) }}
      >
        {person.term}
      </Text>
      <View className="max-w-full flex-row items-center gap-0.5">
        {person.isDeceased && <Icon name="flower-outline" size={11} tone="muted" />}
        <Text
          variant="secondary"
          tone="muted"
          allowFontScaling={false}
          numberOfLines={1}
          className="shrink"
          style={{ fontSize: 12, lineHeight: 16 }}
        >
          {person.name || t('addName')}
        </Text>
      </View>
    </Touchable>
  );
});

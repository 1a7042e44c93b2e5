import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Relative } from '@src/models/tree/familyDirectory';
import { NODE_HEIGHT, NODE_WIDTH, type Point } from '@src/models/tree/layout/geometry';
import { useTheme } from '@src/theme';
import { Icon, Text, Touchable } from '@src/ui';

import { PersonAvatar } from './PersonAvatar';

const AVATAR_SIZE = 40;
const TEXT_WIDTH = NODE_WIDTH - 8;
const LATIN_EM_WIDTH = 0.61;
const MAX_FONT_SIZE = 14;
const WRAPPED_FONT_SIZE = 11;
const MIN_FONT_SIZE = 10;

interface Props {
  person: Relative;
  centre: Point;
  onPress: (personId: string) => void;
}

/** Returns the font size at which `text` fills one line. A Chinese character is a full em wide. */
function getFittingFontSize(text: string): number {
  const emCount = [...text].reduce(
    (sum, character) => sum + (character >= '\u2e80' ? 1 : LATIN_EM_WIDTH),
    0,
  );
  return TEXT_WIDTH / emCount;
}

/** A long term shrinks, and then wraps between its words. */
function getTermFontSize(term: string): number {
  const singleLineSize = Math.min(getFittingFontSize(term), MAX_FONT_SIZE);
  const wordSizes = term.match(/[a-z']+/gi)?.map(getFittingFontSize) ?? [];
  return Math.max(singleLineSize, Math.min(WRAPPED_FONT_SIZE, ...wordSizes), MIN_FONT_SIZE);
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

import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { useTheme } from '@src/theme';
import { GrowingInput } from '@src/ui';

const MAX_LINE_COUNT = 5;
const MAX_RADIUS = 22;
const PADDING = { paddingHorizontal: 16, paddingTop: 11, paddingBottom: 11 };

interface Props {
  ref: Ref<TextInput>;
  value: string;
  onChangeText: (text: string) => void;
  onCursorChange: (index: number) => void;
}

/** The composer's field, which grows to five lines. */
export function MessageInput({ ref, value, onChangeText, onCursorChange }: Props) {
  const { t } = useTranslation('chat');
  const { radii } = useTheme();
  return (
    <View
      className="min-h-11 flex-1 bg-background"
      style={{ borderRadius: Math.min(radii.chip, MAX_RADIUS) }}
    >
      <GrowingInput
        ref={ref}
        label={t('composer.placeholder')}
        placeholder={t('composer.placeholder')}
        value={value}
        onChangeText={onChangeText}
        onSelectionChange={({ nativeEvent }) => onCursorChange(nativeEvent.selection.end)}
        padding={PADDING}
        maxLineCount={MAX_LINE_COUNT}
      />
    </View>
  );
}

import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { useTheme } from '@src/theme';
import { Input, Text } from '@src/ui';

const MAX_LINE_COUNT = 5;
const MAX_RADIUS = 22;

interface Props {
  ref: Ref<TextInput>;
  value: string;
  onChangeText: (text: string) => void;
  onCursorChange: (index: number) => void;
}

/** The composer's field. A hidden copy of the text sets its height, up to five lines. */
export function MessageInput({ ref, value, onChangeText, onCursorChange }: Props) {
  const { t } = useTranslation('chat');
  const { radii, typography } = useTheme();
  const padding = { paddingHorizontal: 16, paddingTop: 11, paddingBottom: 11 };
  return (
    <View
      className="min-h-11 flex-1 bg-background"
      style={{ borderRadius: Math.min(radii.chip, MAX_RADIUS) }}
    >
      <View aria-hidden className="opacity-0" style={padding}>
        {/* The zero-width space keeps a last, empty line. */}
        <Text numberOfLines={MAX_LINE_COUNT}>{`${value}\u200b`}</Text>
      </View>
      <Input
        ref={ref}
        multiline
        label={t('composer.placeholder')}
        placeholder={t('composer.placeholder')}
        value={value}
        onChangeText={onChangeText}
        onSelectionChange={({ nativeEvent }) => onCursorChange(nativeEvent.selection.end)}
        style={[StyleSheet.absoluteFill, padding, { lineHeight: typography.body.lineHeight }]}
      />
    </View>
  );
}

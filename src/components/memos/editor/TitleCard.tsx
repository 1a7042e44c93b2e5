import { useState } from 'react';
import { View } from 'react-native';

import { getMemoKindKey } from '@domain/memos/memo-kinds';
import { useRecentKinds } from '@src/hooks/memos/useRecentKinds';
import { useTextContext } from '@src/hooks/memos/useTextContext';
import type { DateSuggestion } from '@src/models/memos/suggestDate';
import { Card, Chip, ChipRow, FieldError, GrowingInput, Icon, Text, Touchable } from '@src/ui';

import { KindTile } from '../KindTile';
import type { MemoFieldProps } from './fieldProps';
import { KindSheet } from './KindSheet';

interface Props extends MemoFieldProps {
  /** A start that the title names. It applies only when its chip is pressed. */
  suggestion: DateSuggestion | null;
  autoFocus: boolean;
}

const TITLE_PADDING = { paddingHorizontal: 0, paddingTop: 16, paddingBottom: 6 };

/** The memo's title and kind. */
export function TitleCard({ input, onChange, getError, suggestion, autoFocus }: Props) {
  const { t, format } = useTextContext();
  const { recentKinds } = useRecentKinds();
  const [isKindSheetVisible, setIsKindSheetVisible] = useState(false);
  const kindName = t(`kinds.${getMemoKindKey(input.kind)}`);

  return (
    <Card isPadded={false} className="px-3.5">
      <View className="ml-14">
        <GrowingInput
          label={t('editor.titleLabel')}
          placeholder={t('editor.titlePlaceholder')}
          variant="barTitle"
          value={input.title}
          onChangeText={(title) => onChange({ title: title.replace(/\s*\n\s*/g, ' ') })}
          autoFocus={autoFocus}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          padding={TITLE_PADDING}
        />
      </View>
      <Touchable
        aria-label={t('editor.kindLabel', { kind: kindName })}
        onPress={() => setIsKindSheetVisible(true)}
        className="ml-14 min-h-11 flex-row items-start gap-1 self-start pr-3"
        style={{ marginBottom: -14 }}
      >
        <Text variant="secondary" tone="muted">
          {kindName}
        </Text>
        <View className="pt-0.5">
          <Icon name="chevron-down" size={14} tone="muted" />
        </View>
      </Touchable>
      <Touchable
        aria-hidden
        tabIndex={-1}
        onPress={() => setIsKindSheetVisible(true)}
        className="absolute left-3.5 top-[15px]"
      >
        <KindTile kind={input.kind} size={44} />
      </Touchable>
      <FieldError message={getError('title')} className="pb-3" />
      {suggestion && (
        <ChipRow className="ml-14 pb-2">
          <Chip
            variant="tonal"
            icon="sparkles-outline"
            label={t('editor.useSuggestion', {
              when: suggestion.hasTime
                ? format.formatDayAndTime(suggestion.startLocal)
                : format.formatRelativeDay(suggestion.startLocal),
            })}
            onPress={() =>
              onChange({
                startLocal: suggestion.startLocal,
                isAllDay: input.isAllDay && !suggestion.hasTime,
              })
            }
          />
        </ChipRow>
      )}
      <KindSheet
        isVisible={isKindSheetVisible}
        selectedKind={input.kind}
        recentKinds={recentKinds}
        onSelect={(kind) => onChange({ kind })}
        onClose={() => setIsKindSheetVisible(false)}
      />
    </Card>
  );
}

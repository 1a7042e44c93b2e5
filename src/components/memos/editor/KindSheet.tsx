import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { matchesKindQuery } from '@src/models/memos/kindKeywords';
import { getKind, KIND_GROUPS, listGroupKinds } from '@src/models/memos/memoKinds';
import { useTheme } from '@src/theme';
import { Card, EmptyState, SearchField, SectionHeader, Sheet, Text, Touchable } from '@src/ui';

import { KindTile } from '../KindTile';

interface Props {
  isVisible: boolean;
  selectedKind: number;
  /** Most recent first. */
  recentKinds: number[];
  onSelect: (kind: number) => void;
  onClose: () => void;
}

/** Below this window width, in caption font sizes, a quarter cannot hold "Vaccination". */
const MIN_FOUR_COLUMN_EMS = 32;

/** The 39 kinds by group, with search and the recently used ones first. */
export function KindSheet({ isVisible, selectedKind, recentKinds, onSelect, onClose }: Props) {
  const { t } = useTranslation('memos');
  const [query, setQuery] = useState('');
  const { width, fontScale } = useWindowDimensions();
  const widthInEms = width / (useTheme().typography.caption.fontSize * fontScale);
  const columnClassName = widthInEms < MIN_FOUR_COLUMN_EMS ? 'w-1/3' : 'w-1/4';
  const sections = [
    { title: t('kindPicker.recent'), kinds: query === '' ? recentKinds.map(getKind) : [] },
    ...KIND_GROUPS.map((group) => ({
      title: t(`kindGroups.${group}`),
      kinds: listGroupKinds(group).filter((kind) =>
        matchesKindQuery(kind, t(`kinds.${kind.key}`), query),
      ),
    })),
  ].filter(({ kinds }) => kinds.length > 0);

  function closeSheet() {
    setQuery('');
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('kindPicker.title')}
      isScrollable={false}
      onClose={closeSheet}
    >
      <SearchField
        label={t('kindPicker.search')}
        value={query}
        onChangeText={setQuery}
        className="mx-4 mb-1"
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="px-4 pb-6">
        {sections.map(({ title, kinds }) => (
          <View key={title}>
            <SectionHeader title={title} />
            <Card isPadded={false} className="flex-row flex-wrap p-1.5">
              {kinds.map(({ id, key }) => (
                <Touchable
                  key={id}
                  role="radio"
                  aria-checked={id === selectedKind}
                  aria-label={t(`kinds.${key}`)}
                  onPress={() => {
                    onSelect(id);
                    closeSheet();
                  }}
                  className={`${columnClassName} items-center gap-1.5 rounded-tile border-2 py-2 ${
                    id === selectedKind ? 'border-primary' : 'border-transparent'
                  }`}
                >
                  <KindTile kind={id} size={44} />
                  <Text variant="caption" className="max-w-full text-center">
                    {t(`kinds.${key}`)}
                  </Text>
                </Touchable>
              ))}
            </Card>
          </View>
        ))}
        {sections.length === 0 && (
          <EmptyState
            isCompact
            illustration="search"
            title={t('kindPicker.noResultsTitle')}
            message={t('kindPicker.noResultsMessage')}
          />
        )}
      </ScrollView>
    </Sheet>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanList, type PlanSection } from '@src/components/memos/list/PlanList';
import { useSpaceQuery } from '@src/hooks/sync/useRecords';
import { useClock } from '@src/hooks/useClock';
import { toOccurrencePlan } from '@src/models/memos/dayPlans';
import type { ScreenProps } from '@src/navigation/routes';
import { searchMemos } from '@src/store/memos/agendaQueries';
import { BarHeader, EmptyState, ErrorState, Screen, SearchField } from '@src/ui';

/** Finds memos by title, place or notes, in any script. */
export function MemoSearchScreen({ navigation }: ScreenProps<'MemoSearch'>) {
  const { t } = useTranslation('memos');
  const clock = useClock();
  const [{ text, pageCount }, setSearch] = useState({ text: '', pageCount: 1 });
  const search = text.trim();
  const options = { today: clock.today, zone: clock.zone, pageCount };
  const query = useSpaceQuery({
    key: ['memoSearch', search, options],
    topics: ['memo', 'occurrenceState'],
    keepsPreviousData: true,
    readData: async (reader) => (search === '' ? null : searchMemos(reader, search, options)),
  });
  const results = query.data;

  function renderContent() {
    if (query.isError) return <ErrorState onRetry={() => void query.refetch()} />;
    if (!results) {
      return (
        <EmptyState
          isCompact
          illustration="search"
          title={t('search.promptTitle')}
          message={t('search.promptMessage')}
        />
      );
    }
    const sections = (['upcoming', 'past'] as const)
      .filter((key) => results[key].length > 0)
      .map((key): PlanSection => ({
        key,
        heading: { title: t(`search.${key}`) },
        plans: results[key].map(toOccurrencePlan),
        showsDates: true,
      }));
    if (sections.length === 0) {
      return (
        <EmptyState
          isCompact
          illustration="search"
          title={t('search.noResultsTitle')}
          message={t('search.noResultsMessage')}
          action={{
            label: t('add'),
            icon: 'add',
            onPress: () => navigation.navigate('MemoEditor', { title: search }),
          }}
        />
      );
    }
    const hasNextPage = results.hasMore && !query.isPlaceholderData;
    return (
      <PlanList
        sections={sections}
        clock={clock}
        onEndReached={hasNextPage ? () => setSearch({ text, pageCount: pageCount + 1 }) : undefined}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <BarHeader>
          <SearchField
            autoFocus
            label={t('search.title')}
            placeholder={t('search.placeholder')}
            value={text}
            onChangeText={(newText) => setSearch({ text: newText, pageCount: 1 })}
            className="-mr-[52px]"
          />
        </BarHeader>
      }
    >
      {renderContent()}
    </Screen>
  );
}

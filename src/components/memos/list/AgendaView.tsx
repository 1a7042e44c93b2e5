import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAgenda } from '@src/hooks/memos/useAgenda';
import { useSpaceQuery } from '@src/hooks/sync/useRecords';
import { useIsSpaceLoaded } from '@src/hooks/sync/useSyncStatus';
import { useClock } from '@src/hooks/useClock';
import { useAppNavigation } from '@src/navigation/routes';
import { AddButton, QueryFallback, Screen } from '@src/ui';

import { AgendaList } from './AgendaList';
import { EmptyAgenda } from './EmptyAgenda';

interface Props {
  header: ReactNode;
}

/** The Memos tab as a list, in each of its states. */
export function AgendaView({ header }: Props) {
  const { t } = useTranslation('memos');
  const navigation = useAppNavigation();
  const clock = useClock();
  const { query, ...agendaProps } = useAgenda(clock);
  const isSpaceLoaded = useIsSpaceLoaded('memo');
  const { data: hasMemos } = useSpaceQuery({
    key: ['hasMemos'],
    topics: ['memo'],
    readData: async (reader) => (await reader.listRecords('memo', { limit: 1 })).length > 0,
  });

  if (hasMemos === false && isSpaceLoaded) return <EmptyAgenda header={header} clock={clock} />;

  function renderContent() {
    if (query.isError || !query.data || !hasMemos)
      return <QueryFallback query={query} hasHero className="px-4 pt-1" />;
    return <AgendaList agenda={query.data} clock={clock} {...agendaProps} />;
  }

  return (
    <Screen
      header={header}
      isScrollable={false}
      floatingAction={
        <AddButton label={t('add')} onPress={() => navigation.navigate('MemoEditor')} />
      }
    >
      {renderContent()}
    </Screen>
  );
}

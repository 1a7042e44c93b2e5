import { useState } from 'react';

import { useSpace } from '@src/hooks/spaces/useSpace';
import { useSpaceQuery } from '@src/hooks/sync/useRecords';
import type { Clock } from '@src/hooks/useClock';
import type { MemoFilter } from '@src/models/memos/memoFilter';
import { readAgenda, type AgendaQuery } from '@src/store/memos/agendaQueries';

const INITIAL_EXTENT = { pageCount: 1, overdueLimit: 3 };
const OVERDUE_PAGE_SIZE = 30;

function useAgendaQuery(query: AgendaQuery) {
  return useSpaceQuery({
    key: ['agenda', query],
    topics: ['memo', 'occurrenceState', 'memoSubscription'],
    keepsPreviousData: true,
    readData: (reader) => readAgenda(reader, query),
  });
}

/** Holds the memo list's filter and extent, and reads its occurrences. */
export function useAgenda({ today, zone }: Clock) {
  const { member } = useSpace();
  const [view, setView] = useState({ filter: 'all' as MemoFilter, ...INITIAL_EXTENT });
  const viewer = { userId: member.id, personId: member.personId, today, zone };
  const query = useAgendaQuery({ ...viewer, ...view });
  // The same query as the list's first, so the first screen reads once.
  const unfilteredQuery = useAgendaQuery({ ...viewer, filter: 'all', ...INITIAL_EXTENT });

  return {
    query,
    /** The first page without a filter, from which the "next" card is chosen. */
    unfilteredAgenda: unfilteredQuery.data,
    filter: view.filter,
    setFilter: (filter: MemoFilter) => setView({ filter, ...INITIAL_EXTENT }),
    readNextPage: () => {
      if (!query.isPlaceholderData) setView({ ...view, pageCount: view.pageCount + 1 });
    },
    readMoreOverdue: () =>
      setView({ ...view, overdueLimit: view.overdueLimit + OVERDUE_PAGE_SIZE }),
  };
}

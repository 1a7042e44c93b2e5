import { useMemo, useState } from 'react';

import { useSpaceQuery } from '@src/hooks/sync/useRecords';
import { usePeople } from '@src/hooks/tree/usePeople';
import { parseAlbumQuery, type AlbumSearchTerm } from '@src/models/album/albumQuery';
import {
  listMonthCounts,
  listMonthItems,
  readItemWindow,
  type ItemPosition,
} from '@src/store/album/albumQueries';

const TOPICS = ['albumItem'] as const;

export function useSearchTerms(query: string): AlbumSearchTerm[] {
  const { directory } = usePeople();
  return useMemo(() => {
    const adders = [...directory.peopleByUserId].map(([userId, { name, term, computedTerm }]) => ({
      userId,
      names: [name, term, computedTerm],
    }));
    return parseAlbumQuery(query, adders);
  }, [directory, query]);
}

/** The result names its terms, since the previous search stays on screen while the next is read. */
export function useAlbumMonths(terms: AlbumSearchTerm[]) {
  return useSpaceQuery({
    key: ['albumMonths', terms],
    topics: TOPICS,
    keepsPreviousData: true,
    readData: async (reader) => ({ terms, months: await listMonthCounts(reader, terms) }),
  });
}

/** Every row of a month shares this one read. */
export function useMonthItems(month: string, terms: AlbumSearchTerm[]) {
  return useSpaceQuery({
    key: ['albumMonth', month, terms],
    topics: TOPICS,
    readData: (reader) => listMonthItems(reader, month, terms),
  }).data;
}

/** Steps through the matching items, and stays on the same one while others come and go. */
export function useItemPager(initialPosition: ItemPosition, terms: AlbumSearchTerm[]) {
  const [position, setPosition] = useState(initialPosition);
  const { data, isError } = useSpaceQuery({
    key: ['albumWindow', position.id, position.takenLocal, terms],
    topics: TOPICS,
    keepsPreviousData: true,
    readData: (reader) => readItemWindow(reader, position, terms),
  });
  const { items = [], currentIndex = 0 } = data ?? {};
  const foundIndex = items.findIndex((item) => item.id === position.id);
  const index = foundIndex >= 0 ? foundIndex : currentIndex;
  return {
    previous: items[index - 1],
    item: items[index],
    next: items[index + 1],
    /** Nothing is left to show. */
    isExhausted: isError || data?.items.length === 0,
    showItem: setPosition,
  };
}

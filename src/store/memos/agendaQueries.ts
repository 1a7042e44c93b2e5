import { addDays, MAX_LOCAL_DATE } from '@domain/local-date';
import {
  buildMemoOccurrence,
  findMemoOccurrence,
  type MemoOccurrence,
} from '@domain/memos/memo-occurrences';
import { getOccurrenceId } from '@domain/memos/memo-records';
import {
  createMemoPredicate,
  type MemoFilter,
  type MemoPredicate,
} from '@src/models/memos/memoFilter';
import type { RecordReader } from '@src/store/recordReader';

import { MEMO_GROUPS } from './indexers';
import {
  COMPLETED_CONDITION,
  readCurrentOccurrence,
  readOccurrences,
  ZONE_MARGIN_DAYS,
} from './occurrenceQueries';

export interface AgendaQuery {
  filter: MemoFilter;
  userId: string;
  personId: string;
  today: string;
  zone: string;
  /** Grows by one each time that the list needs more. */
  pageCount: number;
  overdueLimit: number;
}

export interface Agenda {
  /** The filter that was read, which differs from the selected one while the next read runs. */
  filter: MemoFilter;
  /** Ascending from today. For the "done" filter, descending from the latest. */
  occurrences: MemoOccurrence[];
  /** The latest first. */
  overdue: MemoOccurrence[];
  hasMoreOverdue: boolean;
  /** `scroll`: the pages are full, so scrolling reads on. `request`: the rest is a year away. */
  continuation: 'scroll' | 'request' | null;
}

const PAGE_SIZE = 30;
const FIRST_WINDOW_DAYS = 4;
const DAYS_PER_PAGE = 366;

async function readPredicate(reader: RecordReader, { filter, userId, personId }: AgendaQuery) {
  const subscriptions =
    filter === 'mine'
      ? await reader.listRecords('memoSubscription', {
          condition: ["data ->> 'userId' = ?", userId],
        })
      : [];
  const subscribedMemoIds = subscriptions
    .filter(({ offsets, followUpMinutes }) => offsets?.length || followUpMinutes)
    .map((subscription) => subscription.memoId);
  return createMemoPredicate(filter, { userId, personId, subscribedMemoIds });
}

/**
 * Reads windows of doubling length, so that a busy family reads a few days and a quiet one reaches
 * a memo that is years away in a dozen steps.
 */
async function readUpcoming(reader: RecordReader, query: AgendaQuery, predicate: MemoPredicate) {
  const { today, zone, pageCount } = query;
  const horizonDate = addDays(today, pageCount * DAYS_PER_PAGE);
  const occurrences: MemoOccurrence[] = [];
  let firstDate = today;
  for (let dayCount = FIRST_WINDOW_DAYS; firstDate <= MAX_LOCAL_DATE; dayCount *= 2) {
    const lastDate = addDays(firstDate, dayCount - 1);
    for (const occurrence of await readOccurrences(
      reader,
      { firstDate, lastDate },
      zone,
      predicate,
    )) {
      const startsNewDay = occurrence.viewerDate !== occurrences.at(-1)?.viewerDate;
      if (startsNewDay && occurrences.length >= pageCount * PAGE_SIZE) {
        return { occurrences, continuation: 'scroll' as const };
      }
      // Past the horizon, each page still adds a plan, however far away that plan is.
      if (startsNewDay && occurrence.viewerDate >= horizonDate && occurrences.length >= pageCount) {
        return { occurrences, continuation: 'request' as const };
      }
      occurrences.push(occurrence);
    }
    firstDate = addDays(lastDate, 1);
  }
  return { occurrences, continuation: null };
}

async function readOverdue(reader: RecordReader, query: AgendaQuery, predicate: MemoPredicate) {
  const { today, zone, overdueLimit } = query;
  for (let limit = overdueLimit + PAGE_SIZE; ; limit *= 4) {
    const memos = await reader.listRecords('memo', {
      groupKeys: [MEMO_GROUPS.open],
      sortBefore: addDays(today, ZONE_MARGIN_DAYS),
      order: 'desc',
      limit,
    });
    const overdue = memos
      .filter((memo) => predicate(memo, memo.assigneePersonId))
      .map((memo) => buildMemoOccurrence(memo, memo.originalDate, null, zone))
      .filter((occurrence) => occurrence.viewerDate < today);
    const hasMoreOverdue = overdue.length > overdueLimit;
    if (hasMoreOverdue || memos.length < limit) {
      return { overdue: sortLatestFirst(overdue).slice(0, overdueLimit), hasMoreOverdue };
    }
  }
}

function sortLatestFirst(occurrences: MemoOccurrence[]): MemoOccurrence[] {
  return occurrences.sort((left, right) => Date.parse(right.startAt) - Date.parse(left.startAt));
}

async function readCompleted(reader: RecordReader, { zone, pageCount }: AgendaQuery) {
  const limit = pageCount * PAGE_SIZE;
  const states = await reader.listRecords('occurrenceState', {
    condition: COMPLETED_CONDITION,
    order: 'desc',
    limit,
  });
  const memos = await reader.listRecords('memo', { ids: states.map((state) => state.memoId) });
  const memosById = new Map(memos.map((memo) => [memo.id, memo]));
  const occurrences = states.flatMap((state) => {
    const memo = memosById.get(state.memoId);
    return (memo && findMemoOccurrence(memo, state.occurrenceDate, state, zone)) ?? [];
  });
  return {
    occurrences: sortLatestFirst(occurrences),
    continuation: states.length === limit ? ('scroll' as const) : null,
  };
}

/** Reads what the memo list shows for one filter. */
export async function readAgenda(reader: RecordReader, query: AgendaQuery): Promise<Agenda> {
  const { filter } = query;
  if (filter === 'done') {
    return { filter, overdue: [], hasMoreOverdue: false, ...(await readCompleted(reader, query)) };
  }
  const predicate = await readPredicate(reader, query);
  const [upcoming, overdue] = await Promise.all([
    readUpcoming(reader, query, predicate),
    readOverdue(reader, query, predicate),
  ]);
  return { filter, ...upcoming, ...overdue };
}

/** Reads one occurrence of each memo whose title, place or notes contain every word of `search`. */
export async function searchMemos(
  reader: RecordReader,
  search: string,
  { today, zone, pageCount }: Pick<AgendaQuery, 'today' | 'zone' | 'pageCount'>,
) {
  const limit = pageCount * PAGE_SIZE;
  // Unlike `groupKeys`, a condition lets SQLite read in date order and stop at the limit.
  const oneOffQuery = { search, limit, condition: ['group_key != ?', MEMO_GROUPS.series] } as const;
  const [series, laterMemos, earlierMemos] = await Promise.all([
    reader.listRecords('memo', { search, limit, groupKeys: [MEMO_GROUPS.series], order: 'desc' }),
    reader.listRecords('memo', { ...oneOffQuery, sortFrom: today }),
    reader.listRecords('memo', { ...oneOffQuery, sortBefore: today, order: 'desc' }),
  ]);
  const oneOffs = [...laterMemos, ...earlierMemos];
  const states = await reader.listRecords('occurrenceState', {
    ids: oneOffs.map((memo) => getOccurrenceId(memo.id, memo.originalDate)),
  });
  const statesByMemoId = new Map(states.map((state) => [state.memoId, state]));
  const seriesOccurrences = await Promise.all(
    series.map((memo) => readCurrentOccurrence(reader, memo, today, zone)),
  );
  const occurrences = sortLatestFirst([
    ...seriesOccurrences.filter((occurrence) => occurrence !== null),
    ...oneOffs.map((memo) =>
      buildMemoOccurrence(memo, memo.originalDate, statesByMemoId.get(memo.id) ?? null, zone),
    ),
  ]);
  return {
    upcoming: occurrences.filter(({ viewerDate }) => viewerDate >= today).reverse(),
    past: occurrences.filter(({ viewerDate }) => viewerDate < today),
    hasMore: [series, laterMemos, earlierMemos].some((memos) => memos.length === limit),
  };
}

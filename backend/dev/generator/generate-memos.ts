import { randomUUID } from 'node:crypto';

import { memoEvents, memos, occurrenceStates, type MemoRow } from '../../src/db/schema/memos.ts';
import { addDays, DAY_MS, getTimePart, padNumber } from '../../src/domain/local-date.ts';
import { buildMemo } from '../../src/domain/memos/memo-edits.ts';
import { memoInputSchema } from '../../src/domain/memos/memo-input.ts';
import { getMemoKindNumber } from '../../src/domain/memos/memo-kinds.ts';
import type { Memo, MemoEvent, OccurrenceState } from '../../src/domain/memos/memo-records.ts';
import {
  applyOccurrenceAction,
  copyStatusToMemo,
  createOpenState,
} from '../../src/domain/memos/occurrence-actions.ts';
import { iterateOccurrenceDates } from '../../src/domain/recurrence.ts';
import { convertLocalToInstant, getLocalDate } from '../../src/domain/time-zone.ts';
import { publishEvent } from '../../src/memos/memo-history.ts';
import { buildMemoRow, publishMemo } from '../../src/memos/memos.repository.ts';
import { publishState } from '../../src/memos/occurrence-states.repository.ts';
import { scheduleReminderJob } from '../../src/memos/reminders/reminder-queue.ts';
import type { SpaceWrite } from '../../src/sync/space-write.ts';
import { GENERATED_ZONE, insertRows, writeInBatches, type Generation } from './generation.ts';
import { fillTemplate, MEMO_TEMPLATES, NOTE_TEMPLATES, pickText } from './texts.ts';

/** The newest memos lie around today and some of them repeat, so that every size has a full list. */
const CURRENT_MEMO_COUNT = 30;
/** How long a series runs. One that began more recently has no end date. */
const SERIES_DAY_COUNTS = { daily: 21, weekly: 180, monthly: 730, yearly: 36_500 };
const FREQUENCIES = ['daily', 'weekly', 'weekly', 'monthly', 'yearly'] as const;

interface MemoRows {
  memos: MemoRow[];
  states: (typeof occurrenceStates.$inferSelect)[];
  events: (typeof memoEvents.$inferSelect)[];
}

export function generateMemos(generation: Generation): Promise<void> {
  let remainingCount = generation.size.memoCount;
  return writeInBatches(generation, remainingCount, async (write, instants) => {
    const rows: MemoRows = { memos: [], states: [], events: [] };
    for (const instant of instants) {
      remainingCount -= 1;
      const isCurrent = remainingCount < CURRENT_MEMO_COUNT;
      const createdAt = isCurrent
        ? new Date(generation.now.getTime() - ((remainingCount + 1) * DAY_MS) / 4)
        : instant;
      addMemo(generation, write, rows, createMemo(generation, createdAt, isCurrent));
    }
    await insertRows(write.db, memos, rows.memos);
    await insertRows(write.db, occurrenceStates, rows.states);
    await insertRows(write.db, memoEvents, rows.events);
    for (const row of rows.memos.filter(({ record }) => hasFutureOccurrence(record, write.now))) {
      await scheduleReminderJob(write, row);
    }
  });
}

function hasFutureOccurrence(memo: Memo, now: Date): boolean {
  return memo.repeat === 'none' ? new Date(memo.startAt) > now : memo.repeatEndDate === null;
}

function createMemo({ random, members, now }: Generation, createdAt: Date, isCurrent: boolean) {
  const [kind, title] = random.pickItem(MEMO_TEMPLATES);
  const date = addDays(getLocalDate(createdAt, GENERATED_ZONE), random.pickInteger(1, 10));
  const repeat = random.hasChance(isCurrent ? 25 : 3) ? random.pickItem(FREQUENCIES) : 'none';
  const endDate = repeat === 'none' ? null : addDays(date, SERIES_DAY_COUNTS[repeat]);
  const isPrivate = random.hasChance(5);
  const input = memoInputSchema.parse({
    title: fillTemplate(random, title),
    kind: getMemoKindNumber(kind),
    startLocal: `${date}T${padNumber(random.pickInteger(7, 20))}:${random.pickItem(['00', '30'])}`,
    zone: GENERATED_ZONE,
    repeat,
    repeatEndDate: endDate && endDate < getLocalDate(now, GENERATED_ZONE) ? endDate : null,
    place: random.hasChance(40) ? fillTemplate(random, '{place}') : null,
    notes: random.hasChance(30) ? pickText(random, NOTE_TEMPLATES) : null,
    assigneePersonId:
      !isPrivate && random.hasChance(60) ? random.pickEarlyItem(members).personId : null,
    reminderOffsets: random.pickItem([[0], [0], [15], [0, 60], [1440]]),
    private: isPrivate,
  });
  const authorId = random.pickEarlyItem(members).userId;
  return buildMemo(input, { id: randomUUID(), authorId, createdAt: createdAt.toISOString() });
}

/** Publishes a memo with its completions and history, and appends their table rows to `rows`. */
function addMemo(generation: Generation, write: SpaceWrite, rows: MemoRows, openMemo: Memo): void {
  const states = createPastStates(generation, openMemo);
  const memo = states.reduce(copyStatusToMemo, openMemo);
  rows.memos.push(buildMemoRow(write, memo));
  publishMemo(write, memo);
  for (const record of states) {
    const { memoId, occurrenceDate } = record;
    rows.states.push({ memoId, occurrenceDate, record, version: write.nextVersion });
    publishState(write, memo, record);
  }
  for (const record of createHistory(generation, memo, states)) {
    const row = { id: record.id, memoId: memo.id, record, isAuthorOnly: memo.private };
    rows.events.push(row);
    publishEvent(write, memo, row);
  }
}

function createPastStates({ random, members, now }: Generation, memo: Memo): OccurrenceState[] {
  const lastDate = addDays(getLocalDate(now, memo.zone), -1);
  const dates = [...iterateOccurrenceDates(memo, { firstDate: memo.originalDate, lastDate })];
  return dates
    .filter(() => random.hasChance(97))
    .map((date) => {
      const actedAt = convertLocalToInstant(`${date}T${getTimePart(memo.startLocal)}`, memo.zone);
      const userId = memo.private ? memo.authorId : random.pickEarlyItem(members).userId;
      const action = random.hasChance(95) ? 'complete' : 'skip';
      const state = applyOccurrenceAction(createOpenState(memo.id, date), {
        action,
        userId,
        actedAt,
      });
      return userId !== memo.authorId && random.hasChance(20)
        ? applyOccurrenceAction(state, { action: 'confirm', userId: memo.authorId, actedAt })
        : state;
    });
}

function createHistory({ random }: Generation, memo: Memo, states: OccurrenceState[]): MemoEvent[] {
  const createEvent = (type: MemoEvent['type'], values: Partial<MemoEvent> = {}): MemoEvent => ({
    id: randomUUID(),
    memoId: memo.id,
    type,
    actorId: memo.authorId,
    at: memo.createdAt,
    scope: 'all',
    occurrenceDate: null,
    before: {},
    after: {},
    ...values,
  });
  const events = [createEvent('created')];
  if (memo.place && random.hasChance(30)) {
    events.push(createEvent('edited', { before: { place: null }, after: { place: memo.place } }));
  }
  for (const { status, doneBy, doneAt, occurrenceDate } of states) {
    if (!doneBy || !doneAt) continue;
    const target = { scope: 'this', occurrenceDate, at: doneAt } as const;
    const type = status === 'skipped' ? 'skipped' : 'completed';
    events.push(createEvent(type, { ...target, actorId: doneBy }));
    if (status === 'confirmed') events.push(createEvent('confirmed', target));
  }
  return events;
}

import { addDays } from '@domain/local-date';
import { applyMemoEdit, pickSchedule } from '@domain/memos/memo-edits';
import type { MemoOccurrence } from '@domain/memos/memo-occurrences';
import type { Memo, MemoSubscription, OccurrenceState } from '@domain/memos/memo-records';
import type { Change } from '@src/lib/api/generated';
import { findNextUp } from '@src/models/memos/dayPlans';
import { LocalDatabase } from '@src/store/localDatabase';
import { RecordReader } from '@src/store/recordReader';
import { applyChanges } from '@src/store/recordWriter';
import { FakeDatabases } from '@test/fakes/fakeDatabases';
import { MEI, SPACE_ID, WEI } from '@test/fakes/fakeFamily';
import { createDoneState, createMemo } from '@test/fakes/fakeMemos';

import { readAgenda, searchMemos, type AgendaQuery } from './agendaQueries';
import { readOccurrences } from './occurrenceQueries';

const TODAY = '2027-01-12';
const QUERY: AgendaQuery = {
  ...MEI,
  filter: 'all',
  today: TODAY,
  zone: 'Europe/London',
  pageCount: 1,
  overdueLimit: 3,
};

async function createReader(
  memos: Memo[],
  states: OccurrenceState[] = [],
  subscriptions: MemoSubscription[] = [],
) {
  const database = await LocalDatabase.openDatabase(await new FakeDatabases().openDatabase('test'));
  const recordsByType = { memo: memos, occurrenceState: states, memoSubscription: subscriptions };
  const changes = Object.entries(recordsByType).flatMap(([type, records]) =>
    records.map((record) => ({ type, id: record.id, version: 1, record }) as Change),
  );
  await database.runTransaction((transaction) => applyChanges(transaction, SPACE_ID, changes));
  return new RecordReader(database, SPACE_ID);
}

function describeAll(occurrences: MemoOccurrence[]): string[] {
  return occurrences.map(({ viewerDate, details }) => `${viewerDate} ${details.title}`);
}

describe('readAgenda', () => {
  it('lists a memo on the viewer’s day, not on its own zone’s', async () => {
    const reader = await createReader([
      createMemo({ title: 'Call', startLocal: '2027-01-13T06:00', zone: 'Asia/Shanghai' }),
    ]);

    expect(describeAll((await readAgenda(reader, QUERY)).occurrences)).toEqual(['2027-01-12 Call']);
  });

  it('puts open one-off memos of past days under overdue, and no repeat', async () => {
    const doneMemo = createMemo({ title: 'Shop', startLocal: '2027-01-10T10:00', status: 'done' });
    const reader = await createReader([
      doneMemo,
      createMemo({ title: 'Passport', startLocal: '2026-03-01T10:00' }),
      createMemo({ title: 'Earlier today', startLocal: '2027-01-12T00:30' }),
      createMemo({ title: 'Pills', startLocal: '2027-01-01T10:00', repeat: 'daily' }),
    ]);

    expect(describeAll((await readAgenda(reader, QUERY)).overdue)).toEqual(['2026-03-01 Passport']);
  });

  it('pages through an endless repeat', async () => {
    const reader = await createReader([
      createMemo({ title: 'Pills', startLocal: '2017-01-01T10:00', repeat: 'daily' }),
    ]);

    const agenda = await readAgenda(reader, { ...QUERY, pageCount: 2 });

    expect(agenda.occurrences.at(-1)?.viewerDate).toBe('2027-03-12');
    expect(agenda.continuation).toBe('scroll');
  });

  it('reaches a private memo that is decades away, past a shared daily repeat', async () => {
    const reader = await createReader([
      createMemo({ title: 'Pills', startLocal: '2027-01-01T10:00', repeat: 'daily' }),
      createMemo({ title: 'Time capsule', startLocal: '2060-05-01T10:00', private: true }),
    ]);

    const agenda = await readAgenda(reader, { ...QUERY, filter: 'private' });

    expect(describeAll(agenda.occurrences)).toEqual(['2060-05-01 Time capsule']);
    expect(agenda.continuation).toBeNull();
  });

  it('shows a yearly memo once until later plans are requested', async () => {
    const reader = await createReader([
      createMemo({ title: 'Anniversary', startLocal: '2020-06-01T10:00', repeat: 'yearly' }),
    ]);

    const agenda = await readAgenda(reader, QUERY);

    expect(describeAll(agenda.occurrences)).toEqual(['2027-06-01 Anniversary']);
    expect(agenda.continuation).toBe('request');
  });

  it('counts as mine what is assigned to me, unassigned and by me, or subscribed to', async () => {
    const byWei = { authorId: WEI.userId };
    const followed = createMemo({ title: 'Followed', startLocal: '2027-01-13T12:00', ...byWei });
    const reader = await createReader(
      [
        createMemo({
          title: 'Assigned',
          startLocal: '2027-01-13T10:00',
          ...byWei,
          assigneePersonId: MEI.personId,
        }),
        createMemo({ title: 'Written', startLocal: '2027-01-13T11:00' }),
        followed,
        createMemo({
          title: 'Delegated',
          startLocal: '2027-01-13T13:00',
          assigneePersonId: WEI.personId,
        }),
        createMemo({ title: 'Unrelated', startLocal: '2027-01-13T14:00', ...byWei }),
      ],
      [],
      [
        {
          id: 'subscription',
          memoId: followed.id,
          userId: MEI.userId,
          offsets: [0],
          followUpMinutes: null,
        },
      ],
    );

    const { occurrences } = await readAgenda(reader, { ...QUERY, filter: 'mine' });

    expect(occurrences.map(({ details }) => details.title)).toEqual([
      'Assigned',
      'Written',
      'Followed',
    ]);
  });

  it('counts as mine the one occurrence of a series that was handed to me', async () => {
    const series = createMemo({
      title: 'School run',
      startLocal: '2027-01-01T15:00',
      repeat: 'daily',
      assigneePersonId: WEI.personId,
    });
    const changes = { assigneePersonId: MEI.personId };
    const reader = await createReader([
      applyMemoEdit(series, { scope: 'this', occurrenceDate: '2027-02-01', changes }, null),
    ]);

    const { occurrences } = await readAgenda(reader, { ...QUERY, filter: 'mine' });

    expect(describeAll(occurrences)).toEqual(['2027-02-01 School run']);
  });

  it('lists completions under done, the latest first', async () => {
    const series = createMemo({ title: 'Pills', startLocal: '2027-01-01T10:00', repeat: 'daily' });
    const states = ['2027-01-02', '2027-01-09'].map((date) =>
      createDoneState(series, WEI.userId, date),
    );

    const { occurrences } = await readAgenda(await createReader([series], states), {
      ...QUERY,
      filter: 'done',
    });

    expect(describeAll(occurrences)).toEqual(['2027-01-09 Pills', '2027-01-02 Pills']);
  });

  it('reads under 200 of 20,000 memos for the first page', async () => {
    const template = createMemo({ title: 'Errand', startLocal: '2027-01-01T10:00' });
    const memos = Array.from({ length: 20_000 }, (_, index) => {
      const originalDate = addDays(TODAY, Math.floor(index / 10) - 1000);
      return {
        ...template,
        id: `memo-${index}`,
        originalDate,
        startLocal: `${originalDate}T10:00`,
      };
    });
    const reader = await createReader(memos);
    const listRecords = jest.spyOn(reader, 'listRecords');

    const agenda = await readAgenda(reader, QUERY);

    const results = await Promise.all(listRecords.mock.results.map((result) => result.value));
    expect(agenda.occurrences).toHaveLength(30);
    expect(results.flat().length).toBeLessThan(200);
  });
});

describe('readOccurrences', () => {
  const JANUARY = { firstDate: '2027-01-01', lastDate: '2027-01-31' };

  it('keeps a completion of a series that was then deleted', async () => {
    const series = createMemo({
      title: 'Pills',
      startLocal: '2027-01-01T10:00',
      repeat: 'daily',
      deletedFromDates: ['1901-01-01'],
    });
    const reader = await createReader(
      [series],
      [createDoneState(series, WEI.userId, '2027-01-05')],
    );

    expect(describeAll(await readOccurrences(reader, JANUARY, 'UTC'))).toEqual([
      '2027-01-05 Pills',
    ]);
  });

  it('finds the state of a memo that moved in from another month', async () => {
    const memo = createMemo({ title: 'Boiler', startLocal: '2026-11-01T10:00', status: 'done' });
    const changes = { schedule: pickSchedule({ ...memo, startLocal: '2027-01-20T10:00' }) };
    const movedMemo = applyMemoEdit(memo, { scope: 'all', occurrenceDate: null, changes }, null);
    const reader = await createReader([movedMemo], [createDoneState(memo, WEI.userId)]);

    expect(await readOccurrences(reader, JANUARY, 'UTC')).toMatchObject([
      { viewerDate: '2027-01-20', status: 'done' },
    ]);
  });
});

describe('findNextUp', () => {
  it('prefers the day’s next timed memo to an all-day one and to one long past', async () => {
    const reader = await createReader([
      createMemo({ title: 'Bill', startLocal: '2027-01-12T00:00', isAllDay: true }),
      createMemo({ title: 'Breakfast', startLocal: '2027-01-12T08:00' }),
      createMemo({ title: 'Dentist', startLocal: '2027-01-12T10:30' }),
    ]);
    const { occurrences } = await readAgenda(reader, QUERY);

    expect(findNextUp(occurrences, new Date('2027-01-12T09:45Z'))?.details.title).toBe('Dentist');
  });
});

describe('searchMemos', () => {
  it('matches notes across scripts, and gives one occurrence per memo', async () => {
    const reader = await createReader([
      createMemo({
        title: 'Sunday',
        notes: '包饺子',
        startLocal: '2026-01-04T10:00',
        repeat: 'weekly',
      }),
      createMemo({
        title: '餃子',
        startLocal: '2025-06-01T10:00',
        repeat: 'daily',
        repeatEndDate: '2025-06-03',
      }),
      createMemo({ title: 'Noodles', startLocal: '2027-01-20T10:00' }),
    ]);

    const { upcoming, past } = await searchMemos(reader, '餃', QUERY);

    expect(describeAll(upcoming)).toEqual(['2027-01-17 Sunday']);
    expect(describeAll(past)).toEqual(['2025-06-03 餃子']);
  });
});

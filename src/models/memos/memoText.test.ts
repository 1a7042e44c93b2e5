import { createInstance } from 'i18next';

import type { MemoSchedule } from '@domain/memos/memo-input';
import type { MemoEvent } from '@domain/memos/memo-records';
import { createFormatter } from '@src/i18n/formatter';
import type { Language } from '@src/i18n/languages';
import { resources } from '@src/i18n/resources';

import { describeEvent, type SentenceContext } from './historyText';
import { describeOffsets, describeOtherTime, describeRepeat } from './scheduleText';

function createContext(language: Language = 'en'): SentenceContext {
  const i18n = createInstance();
  void i18n.init({
    resources,
    lng: language,
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  const settings = { language, regionCode: 'GB', uses24HourClock: true, firstWeekday: 1 };
  return {
    t: i18n.getFixedT(language, 'memos'),
    format: createFormatter(settings, i18n.getFixedT(language)),
    language,
    getUserName: () => 'Wei',
    getPersonName: () => 'Grandma',
  };
}

const SCHEDULE: MemoSchedule = {
  startLocal: '2027-01-12T18:00',
  zone: 'Asia/Shanghai',
  isAllDay: false,
  repeat: 'none',
  repeatInterval: 1,
  repeatWeekdays: [],
  repeatEndDate: null,
  isLunar: false,
};

const ONE_OFF_VIEW = { isSeries: false, zone: 'UTC' };

const EDIT: MemoEvent = {
  id: 'event',
  memoId: 'memo',
  type: 'edited',
  actorId: 'wei',
  at: '2027-01-10T09:00:00.000Z',
  scope: 'all',
  occurrenceDate: null,
  before: {},
  after: {},
};

describe('describeRepeat', () => {
  it.each<[Partial<MemoSchedule>, string]>([
    [{ repeat: 'daily' }, 'Every day'],
    [{ repeat: 'monthly', repeatInterval: 3 }, 'Every 3 months'],
    [{ repeat: 'weekly', repeatWeekdays: [1, 2, 3, 4, 5] }, 'Every weekday'],
    [{ repeat: 'weekly', repeatWeekdays: [0, 3] }, 'Every Wed and Sun'],
    [{ repeat: 'weekly', repeatWeekdays: [1], repeatInterval: 2 }, 'Every 2 weeks on Mon'],
    [{ repeat: 'yearly', isLunar: true }, 'Every year (lunar)'],
    [{ repeat: 'daily', repeatEndDate: '2027-03-05' }, 'Every day until 5 Mar 2027'],
  ])('describes %j', (fields, expectedText) => {
    expect(describeRepeat({ ...SCHEDULE, ...fields }, createContext())).toBe(expectedText);
  });

  it('uses the vocabulary of Traditional Chinese', () => {
    const schedule: MemoSchedule = { ...SCHEDULE, repeat: 'weekly', repeatWeekdays: [3] };

    expect(describeRepeat(schedule, createContext('zh-Hant'))).toBe('每週三');
  });
});

describe('describeOffsets', () => {
  it('lists every offset', () => {
    expect(describeOffsets([0, 10], false, createContext())).toBe('On time, 10 min before');
  });
});

describe('describeOtherTime', () => {
  it('adds the weekday when the time falls on another day', () => {
    expect(describeOtherTime('2027-01-13T02:00', '2027-01-12T18:00', createContext())).toBe(
      'Wed 02:00',
    );
  });
});

describe('describeEvent', () => {
  it('describes a change of time in one sentence', () => {
    const event = {
      ...EDIT,
      before: { schedule: SCHEDULE },
      after: { schedule: { ...SCHEDULE, startLocal: '2027-01-12T17:00' } },
    };

    expect(describeEvent(event, ONE_OFF_VIEW, createContext())).toEqual({
      summary: 'Wei moved 18:00 to 17:00',
      details: [],
    });
  });

  it('lists the old and new value of each changed field', () => {
    const event = {
      ...EDIT,
      before: { place: 'Kitchen', assigneePersonId: null },
      after: { place: null, assigneePersonId: 'grandma' },
    };

    expect(describeEvent(event, ONE_OFF_VIEW, createContext())).toEqual({
      summary: 'Wei changed the place and person responsible',
      details: ['Place: “Kitchen” → none', 'Person responsible: none → Grandma'],
    });
  });

  it.each([
    ['2027-01-10', []],
    ['2027-01-08', [expect.stringMatching(/^For Fri,? 8 Jan/)]],
  ])('dates a completion for %s only if that is another day', (occurrenceDate, expectedLines) => {
    const event: MemoEvent = { ...EDIT, type: 'completed', scope: 'this', occurrenceDate };

    const { details } = describeEvent(event, { isSeries: true, zone: 'UTC' }, createContext());

    expect(details).toEqual(expectedLines);
  });

  it('keeps the text that lost a conflict readable', () => {
    const event: MemoEvent = {
      ...EDIT,
      type: 'conflict',
      before: { notes: 'Two tablets' },
      after: { notes: 'One tablet' },
    };

    expect(describeEvent(event, ONE_OFF_VIEW, createContext())).toEqual({
      summary: 'A later edit replaced a change by Wei',
      details: ['Notes: kept “One tablet”, not “Two tablets”'],
    });
  });
});

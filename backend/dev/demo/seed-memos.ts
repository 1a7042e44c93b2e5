import { randomUUID } from 'node:crypto';

import { addDays, DAY_MS, getDatePart, MINUTE_MS } from '../../src/domain/local-date.ts';
import { pickSchedule } from '../../src/domain/memos/memo-edits.ts';
import {
  memoInputSchema,
  type MemoInput,
  type OccurrenceAction,
} from '../../src/domain/memos/memo-input.ts';
import { getMemoKindNumber, type MemoKindKey } from '../../src/domain/memos/memo-kinds.ts';
import { convertLocalToEpochMs, getLocalDate } from '../../src/domain/time-zone.ts';
import { MemosService } from '../../src/memos/memos.service.ts';
import { OccurrencesService } from '../../src/memos/occurrences.service.ts';
import { RemindersService } from '../../src/memos/reminders/reminders.service.ts';
import type { DemoFamily, DemoMemberKey, DemoRelativeKey, DemoText } from './demo-family.ts';

const LONDON = 'Europe/London';
const SHANGHAI = 'Asia/Shanghai';

interface DemoMemo {
  title: DemoText;
  kind: MemoKindKey;
  /** Days from today. */
  day: number;
  /** Absent for an all-day memo. */
  time?: string;
  author?: DemoMemberKey;
  assignee?: DemoMemberKey | DemoRelativeKey;
  place?: DemoText;
  notes?: DemoText;
  fields?: Partial<MemoInput>;
  doneBy?: DemoMemberKey;
}

const PILLS: DemoMemo = {
  title: ['Grandma’s evening pills', '奶奶晚上吃药', '奶奶晚上吃藥'],
  kind: 'medicine',
  day: -2,
  time: '18:00',
  assignee: 'xiulan',
  place: ['Kitchen shelf', '厨房架子上', '廚房架子上'],
  notes: ['One white tablet, after food.', '白色的一片，饭后吃。', '白色的一顆，飯後吃。'],
  fields: { zone: SHANGHAI, repeat: 'daily', alarmStyle: true, reminderOffsets: [0] },
};

const MEMOS: DemoMemo[] = [
  {
    title: ['Dentist with Leo', '带乐乐看牙', '帶樂樂看牙'],
    kind: 'dentist',
    day: 0,
    time: '10:30',
    assignee: 'mei',
    place: ['Riverside Clinic', '河畔诊所', '河畔診所'],
    notes: ['Bring the red book', '带上红色的健康手册', '記得帶紅色的健康手冊'],
    fields: { reminderOffsets: [0, 30] },
  },
  {
    title: ['School pick-up', '接孩子放学', '接孩子放學'],
    kind: 'schoolRun',
    day: 0,
    time: '15:15',
    assignee: 'wei',
    place: ['Oak Lane Primary', '橡树路小学', '橡樹路小學'],
    notes: ['Swim bag is by the door', '游泳包放在门口', '游泳袋放在門口'],
    fields: { repeat: 'weekly' },
  },
  {
    title: ['Order Dad’s present', '给爸爸订礼物', '幫爸爸訂禮物'],
    kind: 'gift',
    day: 0,
    time: '20:00',
    assignee: 'mei',
    fields: { private: true },
  },
  {
    title: ['Family dinner', '全家聚餐', '全家聚餐'],
    kind: 'familyMeal',
    day: 1,
    time: '18:30',
    assignee: 'jun',
    place: ['Uncle Jun’s', '舅舅家', '舅舅家'],
  },
  {
    title: ['Car service', '汽车保养', '汽車保養'],
    kind: 'carService',
    day: 1,
    time: '19:00',
    author: 'wei',
    assignee: 'wei',
  },
  {
    title: ['Piano lesson', '钢琴课', '鋼琴課'],
    kind: 'lesson',
    day: 2,
    time: '17:00',
    assignee: 'leo',
    fields: { repeat: 'weekly' },
  },
  {
    title: ['Video call with Grandma', '和奶奶视频', '和奶奶視訊'],
    kind: 'call',
    day: 5,
    time: '11:00',
    author: 'anna',
    assignee: 'anna',
    fields: { repeat: 'weekly', repeatInterval: 2 },
  },
  {
    title: ['Pay the water bill', '交水费', '繳水費'],
    kind: 'bill',
    day: 9,
    author: 'wei',
    assignee: 'wei',
    fields: { repeat: 'monthly' },
  },
  {
    title: ['Flight to Shanghai', '飞上海', '飛上海'],
    kind: 'flightOrTrain',
    day: 18,
    time: '12:20',
    place: ['Heathrow Terminal 5', '希思罗机场 5 号航站楼', '希斯洛機場第 5 航廈'],
    fields: { reminderOffsets: [180, 1440] },
  },
  {
    title: ['Renew Anna’s passport', '给安安换护照', '幫安安換護照'],
    kind: 'documentRenewal',
    day: -1,
    assignee: 'mei',
  },
  {
    title: ['Weekly shop', '每周采购', '每週採買'],
    kind: 'shopping',
    day: -2,
    time: '10:00',
    assignee: 'wei',
    doneBy: 'wei',
  },
  {
    title: ['Boiler check', '检修锅炉', '檢修鍋爐'],
    kind: 'homeRepair',
    day: -5,
    time: '14:00',
    author: 'wei',
    assignee: 'mei',
    doneBy: 'mei',
  },
];

function getDaysAgo(dayCount: number): string {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

function getDemoDate(day: number): string {
  return addDays(getLocalDate(Date.now(), LONDON), day);
}

function getPersonId({ members, relativeIds }: DemoFamily, key: DemoMemberKey | DemoRelativeKey) {
  return key in members
    ? members[key as DemoMemberKey].personId
    : relativeIds[key as DemoRelativeKey];
}

async function createMemo(family: DemoFamily, memo: DemoMemo) {
  const input = memoInputSchema.parse({
    title: family.selectText(memo.title),
    kind: getMemoKindNumber(memo.kind),
    startLocal: `${getDemoDate(memo.day)}T${memo.time ?? '00:00'}`,
    zone: LONDON,
    isAllDay: memo.time === undefined,
    assigneePersonId: memo.assignee && getPersonId(family, memo.assignee),
    place: memo.place && family.selectText(memo.place),
    notes: memo.notes && family.selectText(memo.notes),
    ...memo.fields,
  });
  const author = family.members[memo.author ?? 'mei'];
  const result = await family
    .getService(MemosService)
    .createMemo(author, { ...input, id: randomUUID(), createdAt: getDaysAgo(7) });
  return { ...input, ...result };
}

/** Applies the action a few minutes after `startLocal`, unless that is still to come. */
async function actAfterStart(
  family: DemoFamily,
  memo: { id: string; zone: string; startLocal: string },
  actor: DemoMemberKey,
  action: OccurrenceAction,
): Promise<void> {
  const delayMs = (action === 'confirm' ? 25 : 4) * MINUTE_MS;
  const actedAt = new Date(convertLocalToEpochMs(memo.startLocal, memo.zone) + delayMs);
  if (actedAt > new Date()) return;
  const key = { memoId: memo.id, occurrenceDate: getDatePart(memo.startLocal) };
  await family
    .getService(OccurrencesService)
    .applyAction(family.members[actor], key, { action, actedAt: actedAt.toISOString() });
}

/** A daily memo across two zones, with an edit, subscribers, completions and confirmations. */
async function seedPills(family: DemoFamily): Promise<void> {
  const { mei, wei } = family.members;
  const pills = await createMemo(family, PILLS);
  await family.getService(MemosService).editMemo(wei, pills.id, {
    scope: 'all',
    occurrenceDate: null,
    changes: {
      schedule: pickSchedule({ ...pills, startLocal: `${getDemoDate(PILLS.day)}T17:00` }),
    },
    baseVersion: pills.version,
    editedAt: getDaysAgo(3),
  });
  const reminders = family.getService(RemindersService);
  await reminders.setSubscription(mei, pills.id, { offsets: [0], followUpMinutes: 60 });
  await reminders.setSubscription(wei, pills.id, { offsets: [0], followUpMinutes: null });
  for (let day = PILLS.day; day <= 0; day++) {
    const occurrence = { ...pills, startLocal: `${getDemoDate(day)}T17:00` };
    await actAfterStart(family, occurrence, 'xiulan', 'complete');
    if (day < 0) await actAfterStart(family, occurrence, 'mei', 'confirm');
  }
}

export async function seedMemos(family: DemoFamily): Promise<void> {
  await seedPills(family);
  for (const memo of MEMOS) {
    const created = await createMemo(family, memo);
    if (memo.doneBy) await actAfterStart(family, created, memo.doneBy, 'complete');
  }
}

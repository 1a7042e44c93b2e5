import { beforeEach, describe, expect, it, vi } from 'vitest';

import { FakePushSender } from '../dev/fakePush.ts';
import { PushSender } from '../src/adapters/push-sender.ts';
import { SessionsService } from '../src/auth/sessions.service.ts';
import { DAY_MS } from '../src/domain/local-date.ts';
import { insertBlock } from '../src/safety/blocks.repository.ts';
import { getSpace } from '../src/spaces/spaces.repository.ts';
import { MEMO_DATE, MEMO_FIELDS, MemoClient } from './support/memo-client.ts';
import { setUpTestServer, type TestMember } from './support/test-server.ts';

const push = new FakePushSender();
const server = setUpTestServer({ replacements: [{ provide: PushSender, useValue: push }] });
const FIRE_AT = '2030-03-04T09:00:00Z';

let spaceId: string;
let creator: TestMember;
let admin: TestMember;
let member: TestMember;

beforeEach(async () => {
  vi.setSystemTime('2030-03-03T12:00:00Z');
  ({ spaceId, creator, admin, member } = await server.createFamily());
});

function createMemo(fields: Parameters<typeof MemoClient.createMemo>[2] = {}) {
  return MemoClient.createMemo(creator, spaceId, fields);
}

async function reportDevice(user: TestMember, fields: object = {}) {
  const { version } = await getSpace(server.db, spaceId);
  await user.sendRequest('PUT', '/notifications/device-report', {
    allowsNotifications: true,
    coveredUntil: '2031-01-01T00:00:00Z',
    spaces: [{ spaceId, version }],
    ...fields,
  });
}

async function runJobsAt(instant: string | number) {
  vi.setSystemTime(instant);
  await server.jobs.runDueJobs();
}

function listSubjects(user: TestMember): string[] {
  return server.mailer.listMailsTo(user.row.email).map(({ subject }) => subject);
}

function listBodies(user: TestMember): string[] {
  return push.listNotificationsTo(user.id).map(({ body }) => body);
}

describe('the email fallback', () => {
  it("is sent once, at the memo's instant, in the recipient's zone", async () => {
    await createMemo({ zone: 'America/Los_Angeles', assigneePersonId: member.personId });

    await runJobsAt('2030-03-04T16:59:59Z');
    expect(listSubjects(member)).toEqual([]);
    await runJobsAt('2030-03-04T17:00:00Z');
    await runJobsAt('2030-03-04T18:00:00Z');

    expect(server.mailer.listMailsTo(member.row.email)).toMatchObject([
      { subject: 'Reminder: Pills', text: expect.stringContaining('17:00 (Europe/London)') },
    ]);
    expect(listSubjects(creator)).toEqual([]);
  });

  it('is not sent to a recipient whose phone covers the reminder', async () => {
    await createMemo();
    await reportDevice(creator);

    await runJobsAt(FIRE_AT);

    expect(listSubjects(creator)).toEqual([]);
  });

  it.each<[string, (memo: MemoClient) => Promise<unknown>]>([
    ['denies notifications', () => reportDevice(creator, { allowsNotifications: false })],
    ['holds a schedule that ends earlier', () => reportDevice(creator, { coveredUntil: FIRE_AT })],
    [
      'has signed out',
      () => server.app.get(SessionsService).endSession(server.db, creator.sessionId),
    ],
    ['has not seen a change of offsets', (memo) => memo.editMemo(admin, { reminderOffsets: [10] })],
    [
      'has not seen a reopening',
      async (memo) => {
        await memo.applyAction(admin, 'complete');
        await reportDevice(creator);
        await memo.applyAction(admin, 'reopen');
      },
    ],
  ])('is sent when the phone %s', async (_name, breakCoverage) => {
    const memo = await createMemo();
    await reportDevice(creator);
    await breakCoverage(memo);

    await runJobsAt(FIRE_AT);

    expect(listSubjects(creator)).toEqual(['Reminder: Pills']);
  });

  it('takes over from a phone that has not reported for 7 days', async () => {
    await createMemo({ repeat: 'daily' });
    await reportDevice(creator);

    for (let dayIndex = 0; dayIndex < 10; dayIndex++)
      await runJobsAt(Date.parse(FIRE_AT) + dayIndex * DAY_MS);

    expect(listSubjects(creator)).toHaveLength(3);
  });

  it('skips the occurrence that is done, and sends the next', async () => {
    const memo = await createMemo({ repeat: 'daily' });
    await memo.applyAction(member, 'complete');

    await runJobsAt(FIRE_AT);
    expect(listSubjects(creator)).toEqual([]);
    await runJobsAt('2030-03-05T09:00:00Z');

    expect(listSubjects(creator)).toHaveLength(1);
  });

  it('skips a reminder that was already past when it was written', async () => {
    const memo = await createMemo();
    vi.setSystemTime('2030-03-04T08:55:00Z');
    await memo.setSubscription(member, { offsets: [0, 10] });

    await runJobsAt(FIRE_AT);

    expect(listSubjects(member)).toHaveLength(1);
  });

  it('still sends a due reminder when an edit arrives before the job runs', async () => {
    const memo = await createMemo();
    vi.setSystemTime('2030-03-04T09:00:05Z');
    await memo.editMemo(member, { notes: 'After food' });

    await server.jobs.runDueJobs();

    expect(listSubjects(creator)).toHaveLength(1);
  });

  it('is not sent for a deleted memo', async () => {
    await (await createMemo()).deleteMemo(creator);

    await runJobsAt(FIRE_AT);

    expect(listSubjects(creator)).toEqual([]);
  });

  it('can be turned off', async () => {
    await createMemo();
    await creator.sendRequest('PUT', '/notifications/settings', { isEmailFallbackEnabled: false });

    await runJobsAt(FIRE_AT);

    expect(listSubjects(creator)).toEqual([]);
  });

  it("holds none of a private memo's content", async () => {
    await createMemo({ private: true, title: 'Secret', place: 'Secret', notes: 'Secret' });

    await runJobsAt(FIRE_AT);

    expect(listSubjects(creator)).toEqual(['Reminder: A private memo']);
    expect(JSON.stringify(server.mailer.listMailsTo(creator.row.email))).not.toContain('Secret');
  });

  it('announces a new time only to a recipient whose phone holds the old one', async () => {
    const memo = await createMemo();
    await memo.setSubscription(member, { offsets: [0] });
    await reportDevice(member);
    await memo.editMemo(creator, {
      schedule: { ...MEMO_FIELDS, startLocal: `${MEMO_DATE}T11:00` },
    });
    await reportDevice(creator);

    await runJobsAt('2030-03-03T12:02:00Z');

    expect([listSubjects(member), listSubjects(creator)]).toEqual([['New time: Pills'], []]);
  });
});

describe('delivery status', () => {
  it('tells for each recipient how the reminder will arrive', async () => {
    const memo = await createMemo();
    await memo.setSubscription(admin, { offsets: [0] });
    await memo.setSubscription(member, { offsets: [0] });
    await reportDevice(admin);
    await memo.editMemo(creator, {
      schedule: { ...MEMO_FIELDS, startLocal: `${MEMO_DATE}T11:00` },
    });
    await reportDevice(creator);

    const response = await memo.listDeliveries(member);

    expect(new Set(response.json().deliveries)).toEqual(
      new Set([
        { userId: creator.id, status: 'phone' },
        { userId: admin.id, status: 'outdated' },
        { userId: member.id, status: 'email' },
      ]),
    );
  });
});

describe("tell me if it isn't done", () => {
  it('notifies, then emails when no phone has taken the notification', async () => {
    const memo = await createMemo();
    await memo.setSubscription(member, { followUpMinutes: 30 });

    await runJobsAt('2030-03-04T09:30:00Z');
    await runJobsAt('2030-03-04T09:32:00Z');

    expect(listBodies(member)).toEqual([
      expect.stringMatching(/^Not done yet · Mon,? 4 Mar, 09:00$/),
    ]);
    expect(listSubjects(member)).toEqual(['Not done yet: Pills']);
  });

  it('stays silent when the occurrence is done in time', async () => {
    const memo = await createMemo();
    await memo.setSubscription(member, { followUpMinutes: 30 });
    await runJobsAt(FIRE_AT);
    await memo.applyAction(member, 'complete');

    await runJobsAt('2030-03-04T10:00:00Z');

    expect([listBodies(member), listSubjects(member)]).toEqual([[], []]);
  });
});

describe('memo notifications', () => {
  it('tells the assignee in their language and zone', async () => {
    const grandmother = await server.addMember(spaceId, 'member', {
      language: 'zh-Hans',
      timeZone: 'Asia/Shanghai',
    });

    const memo = await createMemo({ assigneePersonId: grandmother.personId });

    expect(push.listNotificationsTo(grandmother.id)).toMatchObject([
      {
        title: 'Pills',
        body: expect.stringMatching(/^Mei请你负责这件事 · 3月4日.*17:00$/),
        data: { spaceId, type: 'memo', id: memo.id, occurrenceDate: MEMO_DATE },
      },
    ]);
  });

  it('tells nothing to a member who has blocked the actor', async () => {
    await insertBlock(server.db, { userId: member.id, blockedUserId: creator.id });

    await createMemo({ assigneePersonId: member.personId });

    expect(listBodies(member)).toEqual([]);
  });

  it('tells the author of a completion, and the one who completed it of the confirmation', async () => {
    const memo = await createMemo();

    await memo.applyAction(member, 'complete');
    await memo.applyAction(creator, 'confirm');

    expect([creator, member, admin].map(listBodies)).toEqual([
      ['Anna marked it done'],
      ['Mei confirmed it’s done'],
      [],
    ]);
  });
});

import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it, vi } from 'vitest';

import { DAY_MS } from '../src/domain/local-date.ts';
import { listMemoOccurrences } from '../src/domain/memos/memo-occurrences.ts';
import { MembershipHooks } from '../src/spaces/membership-hooks.ts';
import { readStorageUsed, uploadMedia } from './support/media-uploads.ts';
import { MEMO_DATE, MEMO_FIELDS, MemoClient } from './support/memo-client.ts';
import { setUpTestServer, type TestMember } from './support/test-server.ts';

const server = setUpTestServer();
const ALL_RECORD_TYPES = ['memo', 'memoEvent', 'memoSubscription', 'occurrenceState'];
const PAST_INSTANT = '2020-01-01T00:00:00.000Z';

let spaceId: string;
let creator: TestMember;
let admin: TestMember;
let member: TestMember;

beforeEach(async () => {
  ({ spaceId, creator, admin, member } = await server.createFamily());
});

function createMemo(fields: Parameters<typeof MemoClient.createMemo>[2] = {}, author = member) {
  return MemoClient.createMemo(author, spaceId, fields);
}

function postMemo(fields: object, headers = {}) {
  const body = { id: randomUUID(), ...MEMO_FIELDS, ...fields };
  return member.sendRequest('POST', `/spaces/${spaceId}/memos`, body, headers);
}

async function readEvents(user: TestMember, type: string) {
  return (await user.readRecords(spaceId, 'memoEvent')).filter((event) => event.type === type);
}

describe('creating a memo', () => {
  it('shows it to other members with its UTC instant', async () => {
    const memo = await createMemo({ zone: 'Asia/Shanghai', place: ' Clinic ' });

    expect(await memo.readMemo(creator)).toMatchObject({
      authorId: member.id,
      place: 'Clinic',
      startAt: '2030-03-04T01:00:00.000Z',
    });
  });

  it('stores one memo when the request is retried', async () => {
    const sendMemo = (id: string) => postMemo({ id }, { 'idempotency-key': 'retried' });
    const id = randomUUID();

    const responses = [await sendMemo(id), await sendMemo(id)];

    expect(responses[1]?.json()).toEqual(responses[0]?.json());
    expect(await member.readRecords(spaceId, 'memo')).toHaveLength(1);
  });

  it.each([
    [{ title: '  ' }, 'title must not be empty'],
    [{ title: 'a'.repeat(101) }, 'at most 100 characters'],
    [{ notes: 'a\0b' }, 'notes: invalidCharacter'],
    [{ zone: 'Mars/Olympus' }, 'IANA time zone'],
    [{ startLocal: '2030-02-30T09:00' }, 'startLocal must be an existing'],
    [{ repeat: 'daily', repeatEndDate: '2030-03-03' }, 'repeatEndDate must not be before'],
    [{ kind: 40 }, 'kind'],
  ])('refuses invalid input %# with its cause', async (fields, message) => {
    expect((await postMemo(fields)).json()).toEqual({
      code: 'INVALID_INPUT',
      message: expect.stringContaining(message),
    });
  });

  it('refuses an assignee from another space', async () => {
    const other = await server.createSpace();

    const response = await postMemo({ assigneePersonId: other.creator.personId });

    expect(response.json().code).toBe('INVALID_ASSIGNEE');
  });

  it('hides it from a member of another space', async () => {
    const memo = await createMemo();
    const other = await server.createSpace();

    const responses = [
      await memo.editMemo(other.creator, { title: 'Other' }),
      await other.creator.sendRequest(
        'POST',
        `/spaces/${other.spaceId}/memos/${memo.id}/deletion`,
        {},
      ),
    ];

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([404, 404]);
  });
});

describe('editing a memo', () => {
  it('clears the place and the last reminder', async () => {
    const memo = await createMemo({ place: 'Clinic' });

    await memo.editMemo(admin, { place: null, reminderOffsets: [] });

    expect(await memo.readMemo(creator)).toMatchObject({ place: null, reminderOffsets: [] });
    expect(await readEvents(creator, 'edited')).toMatchObject([
      {
        actorId: admin.id,
        before: { place: 'Clinic', reminderOffsets: [0] },
        after: { place: null },
      },
    ]);
  });

  it('keeps concurrent changes of different fields', async () => {
    const memo = await createMemo();

    await memo.editMemo(admin, { schedule: { ...MEMO_FIELDS, startLocal: '2030-03-04T11:00' } });
    await memo.editMemo(member, { notes: 'After food' }, { editedAt: PAST_INSTANT });

    expect(await memo.readMemo(creator)).toMatchObject({
      startLocal: '2030-03-04T11:00',
      notes: 'After food',
    });
    expect(await readEvents(creator, 'conflict')).toEqual([]);
  });

  it.each(['earlier', 'later'])(
    'lets the later edit win when the %s one arrives first',
    async (first) => {
      const memo = await createMemo();
      const edits = [
        () => memo.editMemo(member, { title: 'Earlier' }, { editedAt: PAST_INSTANT }),
        () => memo.editMemo(admin, { title: 'Later' }),
      ];

      for (const sendEdit of first === 'earlier' ? edits : edits.toReversed()) await sendEdit();

      expect((await memo.readMemo(creator))?.title).toBe('Later');
      expect(await readEvents(creator, 'conflict')).toMatchObject([
        { actorId: member.id, before: { title: 'Earlier' }, after: { title: 'Later' } },
      ]);
    },
  );

  it('keeps one series, with its completions, after concurrent edits in every scope', async () => {
    const memo = await createMemo({ repeat: 'daily', repeatEndDate: '2030-03-07' });
    await memo.applyAction(member, 'complete');

    await Promise.all([
      memo.editMemo(member, { title: 'One' }, { scope: 'this', occurrenceDate: '2030-03-05' }),
      memo.editMemo(admin, { title: 'Rest' }, { scope: 'following', occurrenceDate: '2030-03-06' }),
      memo.editMemo(
        creator,
        { place: 'Home' },
        { scope: 'following', occurrenceDate: '2030-03-06' },
      ),
    ]);

    const occurrences = listMemoOccurrences(
      await creator.readRecords(spaceId, 'memo'),
      await creator.readRecords(spaceId, 'occurrenceState'),
      { rangeStart: '2030-03-01', rangeEnd: '2030-04-01', viewerZone: 'UTC' },
    );
    expect(
      occurrences.map(({ details, status }) => [details.title, details.place, status]),
    ).toEqual([
      ['Pills', null, 'done'],
      ['One', null, 'open'],
      ['Rest', 'Home', 'open'],
      ['Rest', 'Home', 'open'],
    ]);
  });

  it.each(['all', 'this', 'following'] as const)(
    'does not revive what was deleted with scope %s',
    async (scope) => {
      const memo = await createMemo({ repeat: 'daily' });
      const target = { scope, occurrenceDate: '2030-03-06' };
      await memo.deleteMemo(member, target);

      const response = await memo.editMemo(admin, { notes: 'Offline' }, target);

      expect(response.json().code).toBe('RECORD_DELETED');
    },
  );
});

describe('deleting a memo', () => {
  it('is refused to a member who is not the author', async () => {
    const memo = await createMemo({}, creator);

    expect((await memo.deleteMemo(member)).statusCode).toBe(404);
  });

  it('removes it with its dependents and storage, and Undo brings them back', async () => {
    const photo = await uploadMedia(member, spaceId);
    const memo = await createMemo({ photoId: photo.id });
    await memo.setSubscription(creator, { offsets: [0] });
    await memo.applyAction(member, 'complete');

    await memo.deleteMemo(admin);
    expect(await memo.listRecordTypes(creator)).toEqual([]);
    expect(await readStorageUsed(creator, spaceId)).toBe(0);

    await memo.restoreMemo(admin);
    expect(await memo.listRecordTypes(creator)).toEqual(ALL_RECORD_TYPES);
    expect((await creator.sendRequest('GET', `/media/${photo.id}`)).statusCode).toBe(200);
  });

  it('is final after 30 days', async () => {
    const memo = await createMemo();
    await memo.deleteMemo(member);
    vi.setSystemTime(Date.now() + 31 * DAY_MS);

    await server.jobs.runCronJob('purge_deleted_memos');

    expect((await memo.restoreMemo(member)).statusCode).toBe(404);
  });
});

describe('a private memo', () => {
  it('reaches no admin by feed, route or media URL', async () => {
    const photo = await uploadMedia(member, spaceId);
    const memo = await createMemo({ private: true, photoId: photo.id });
    await memo.applyAction(member, 'complete');

    const responses = await Promise.all([
      memo.editMemo(creator, { title: 'Other' }),
      memo.deleteMemo(creator),
      memo.applyAction(creator, 'confirm'),
      memo.setSubscription(creator, { offsets: [0] }),
      memo.listDeliveries(creator),
      creator.sendRequest('GET', `/media/${photo.id}`),
    ]);

    expect(new Set(responses.map(({ statusCode }) => statusCode))).toEqual(new Set([404]));
    expect(JSON.stringify(await creator.readChanges(spaceId))).not.toContain(memo.id);
  });

  it('cannot be assigned to another person', async () => {
    const memo = await createMemo({ private: true, assigneePersonId: member.personId });

    const responses = [
      await postMemo({ private: true, assigneePersonId: admin.personId }),
      await memo.editMemo(member, { assigneePersonId: admin.personId }),
    ];

    expect(responses.map((response) => response.json().code)).toEqual([
      'PRIVATE_ASSIGNEE',
      'PRIVATE_ASSIGNEE',
    ]);
  });

  it('can be made so only by its author', async () => {
    const memo = await createMemo();

    expect((await memo.editMemo(creator, { private: true })).statusCode).toBe(404);
  });

  it('leaves other devices, with its reminders and notifications, when it is made private', async () => {
    const memo = await createMemo({ assigneePersonId: admin.personId });
    await memo.setSubscription(admin, { offsets: [5] });
    await memo.applyAction(member, 'complete');

    await memo.editMemo(member, { private: true });

    expect(await memo.listRecordTypes(admin)).toEqual([]);
    expect((await admin.sendRequest('GET', '/notifications')).body).not.toContain('Pills');
    expect(await member.readRecords(spaceId, 'memoSubscription')).toEqual([]);
    expect((await memo.readMemo(member))?.assigneePersonId).toBeNull();
  });

  it('shows history only from the time it is shared, even after an Undo', async () => {
    const memo = await createMemo({ private: true, title: 'Secret' });

    await memo.editMemo(member, { private: false, title: 'Party' });
    await memo.deleteMemo(member);
    await memo.restoreMemo(member);

    const events = await admin.readRecords(spaceId, 'memoEvent');
    expect(events.map(({ type }) => type).sort()).toEqual(['deleted', 'edited', 'restored']);
    expect(JSON.stringify(await admin.readChanges(spaceId))).not.toContain('Secret');
  });

  it("is erased with its author's private data, while shared memos stay", async () => {
    const privateMemo = await createMemo({ private: true });
    await privateMemo.applyAction(member, 'complete');
    const sharedMemo = await createMemo();

    await server.applyWrite(spaceId, (write) =>
      server.app.get(MembershipHooks).runHooks('erasePrivateData', write, member.id),
    );

    expect(await privateMemo.listRecordTypes(member)).toEqual([]);
    expect(await sharedMemo.listRecordTypes(member)).toEqual(['memo', 'memoEvent']);
  });
});

describe('occurrence actions', () => {
  const readStates = () => creator.readRecords(spaceId, 'occurrenceState');

  it('acceptance check 10: only another member confirms, and both names are kept', async () => {
    const memo = await createMemo();
    await memo.applyAction(member, 'complete');

    const selfConfirmation = await memo.applyAction(member, 'confirm');
    await memo.applyAction(admin, 'confirm');

    expect([selfConfirmation.statusCode, selfConfirmation.json().code]).toEqual([
      409,
      'SELF_CONFIRMATION',
    ]);
    expect(await readStates()).toMatchObject([
      { status: 'confirmed', doneBy: member.id, confirmedBy: admin.id },
    ]);
    expect((await memo.readMemo(creator))?.status).toBe('confirmed');
  });

  it('refuses to confirm a skipped occurrence', async () => {
    const memo = await createMemo();
    await memo.applyAction(member, 'skip');

    expect((await memo.applyAction(admin, 'confirm')).json().code).toBe('NOT_DONE');
  });

  it('clears both names on reopening and keeps the history', async () => {
    const memo = await createMemo();
    await memo.applyAction(member, 'complete');
    await memo.applyAction(admin, 'confirm');

    await memo.applyAction(creator, 'reopen');

    expect(await readStates()).toMatchObject([{ status: 'open', doneBy: null, confirmedBy: null }]);
    expect((await creator.readRecords(spaceId, 'memoEvent')).map(({ type }) => type)).toEqual([
      'created',
      'completed',
      'confirmed',
      'reopened',
    ]);
  });

  it('keeps the first of two completions', async () => {
    const memo = await createMemo();
    await memo.applyAction(member, 'complete');

    const response = await memo.applyAction(admin, 'complete');

    expect(response.statusCode).toBe(200);
    expect(await readStates()).toMatchObject([{ doneBy: member.id }]);
  });

  it('refuses a date that the series lacks', async () => {
    const memo = await createMemo({ repeat: 'weekly' });

    expect((await memo.applyAction(member, 'complete', '2030-03-05')).json().code).toBe(
      'OCCURRENCE_MISSING',
    );
  });

  it('accepts a completion made offline before the series moved', async () => {
    const memo = await createMemo({ repeat: 'weekly' });
    await memo.editMemo(admin, {
      schedule: { ...MEMO_FIELDS, repeat: 'weekly', startLocal: '2030-03-05T09:00' },
    });

    await memo.applyAction(member, 'complete', MEMO_DATE, PAST_INSTANT);

    expect(await readStates()).toMatchObject([{ occurrenceDate: MEMO_DATE, doneAt: PAST_INSTANT }]);
  });
});

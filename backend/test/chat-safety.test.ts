import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { FakePushSender } from '../dev/fakePush.ts';
import { PushSender } from '../src/adapters/push-sender.ts';
import { MembershipHooks } from '../src/spaces/membership-hooks.ts';
import { saveMembership } from '../src/spaces/memberships.repository.ts';
import { createGroup, recallMessage, sendMessage, sendNudge } from './support/chat-actions.ts';
import { readStorageUsed, uploadMedia } from './support/media-uploads.ts';
import { setUpTestServer } from './support/test-server.ts';
import type { TestUser } from './support/test-user.ts';

const OPERATOR_EMAIL = 'operator@example.com';
const push = new FakePushSender();
const server = setUpTestServer({
  replacements: [{ provide: PushSender, useValue: push }],
  environment: { OPERATOR_EMAIL },
});

async function listNotificationBodies(user: TestUser) {
  await server.jobs.runDueJobs();
  return push.listNotificationsTo(user.id).map(({ body }) => body);
}

async function sendReport(user: TestUser, spaceId: string, values: object) {
  const report = { id: randomUUID(), reason: 'inappropriate', details: '', ...values };
  const response = await user.sendRequest('POST', `/spaces/${spaceId}/reports`, report);
  return { reportId: report.id, response };
}

function resolveReport(user: TestUser, spaceId: string, reportId: string, decision: string) {
  return user.sendRequest('POST', `/spaces/${spaceId}/reports/${reportId}/decision`, { decision });
}

async function findOperatorMail(reportId: string) {
  await server.jobs.runDueJobs();
  return server.mailer.listMailsTo(OPERATOR_EMAIL).find(({ text }) => text.includes(reportId));
}

describe('notifications', () => {
  it('notifies each other member in their own language', async () => {
    const { spaceId, creator, member } = await server.createFamily();
    const grandmother = await server.addMember(spaceId, 'member', { language: 'zh-Hans' });

    await sendMessage(creator, spaceId, { body: 'Dinner', mentionedUserIds: [grandmother.id] });

    expect(await listNotificationBodies(member)).toEqual(['Mei: Dinner']);
    expect(await listNotificationBodies(grandmother)).toEqual(['Mei提到了你：Dinner']);
    expect(await listNotificationBodies(creator)).toEqual([]);
  });

  it('skips a muted chat, whose message stays unread', async () => {
    const { spaceId, creator, member } = await server.createFamily();
    await member.sendRequest('PUT', `/spaces/${spaceId}/chats/${spaceId}/mute`, { isMuted: true });

    await sendMessage(creator, spaceId, { body: 'Dinner' });

    expect(await listNotificationBodies(member)).toEqual([]);
    expect(await member.readRecords(spaceId, 'chatState')).toMatchObject([{ readSequence: 0 }]);
  });

  it('skips members outside a group', async () => {
    const { spaceId, creator, admin, member } = await server.createFamily();
    const chatId = await createGroup(creator, spaceId, [member]);

    await sendMessage(creator, spaceId, { chatId, body: 'Secret' });

    expect(await listNotificationBodies(member)).toEqual(['Mei: Secret']);
    expect(await listNotificationBodies(admin)).toEqual([]);
  });

  it('tells only the nudged member of a nudge', async () => {
    const { spaceId, creator, admin, member } = await server.createFamily();

    await sendNudge(creator, spaceId, member);

    expect(await listNotificationBodies(member)).toEqual(['Mei nudged you']);
    expect(await listNotificationBodies(admin)).toEqual([]);
  });
});

describe('blocks', () => {
  it("drops the blocked person's nudges and notifications", async () => {
    const { spaceId, creator, member } = await server.createFamily();
    await member.sendRequest('PUT', `/spaces/${spaceId}/blocks/${creator.id}`);

    expect(await sendNudge(creator, spaceId, member)).toBe('applied');
    await sendMessage(creator, spaceId, { body: 'Hello' });

    expect(await member.readRecords(spaceId, 'message')).toMatchObject([{ type: 'text' }]);
    expect(await listNotificationBodies(member)).toEqual([]);
  });

  it('is visible to the blocker alone, until it is lifted', async () => {
    const { spaceId, creator, member } = await server.createFamily();
    const url = `/spaces/${spaceId}/blocks/${creator.id}`;

    await member.sendRequest('PUT', url);
    expect(await member.readRecords(spaceId, 'block')).toMatchObject([{ name: 'Mei' }]);
    expect(await creator.readRecords(spaceId, 'block')).toEqual([]);

    await member.sendRequest('DELETE', url);
    expect(await member.readRecords(spaceId, 'block')).toEqual([]);
  });

  it("reaches the blocker's other spaces", async () => {
    const { spaceId, creator, member } = await server.createFamily();
    const otherSpaceId = randomUUID();
    await member.sendRequest('POST', '/spaces', { id: otherSpaceId, name: 'Other' });

    await member.sendRequest('PUT', `/spaces/${spaceId}/blocks/${creator.id}`);
    await server.jobs.runDueJobs();

    expect(await member.readRecords(otherSpaceId, 'block')).toMatchObject([
      { blockedUserId: creator.id },
    ]);
  });

  it('refuses a user who is not in the space', async () => {
    const { spaceId, creator } = await server.createSpace();
    const outsider = await server.createUser();

    const response = await creator.sendRequest('PUT', `/spaces/${spaceId}/blocks/${outsider.id}`);

    expect(response.statusCode).toBe(404);
  });
});

describe('reports', () => {
  /** Anna reports a photo that Wei, an admin, sent to a group that Mei is not in. */
  async function reportGroupPhoto() {
    const family = await server.createFamily();
    const { spaceId, admin, member } = family;
    const chatId = await createGroup(admin, spaceId, [member]);
    const mediaId = (await uploadMedia(admin, spaceId)).id;
    const targetId = await sendMessage(admin, spaceId, { chatId, mediaId });
    const { reportId } = await sendReport(member, spaceId, { targetType: 'message', targetId });
    return { ...family, mediaId, targetId, reportId };
  }

  it('shows a message to the admins other than its sender', async () => {
    const { spaceId, creator, admin, member, mediaId } = await reportGroupPhoto();

    expect(await creator.readRecords(spaceId, 'report')).toMatchObject([
      { reporterId: member.id, reportedUserId: admin.id, messageMedia: { id: mediaId } },
    ]);
    expect((await creator.sendRequest('GET', `/media/${mediaId}`)).statusCode).toBe(200);
    expect(await admin.readRecords(spaceId, 'report')).toEqual([]);
    expect(await member.readRecords(spaceId, 'report')).toEqual([]);
  });

  it('removes the message and frees its file', async () => {
    const { spaceId, creator, member, reportId } = await reportGroupPhoto();

    await resolveReport(creator, spaceId, reportId, 'remove');

    expect(await member.readRecords(spaceId, 'message')).toMatchObject([{ state: 'removed' }]);
    expect(await creator.readRecords(spaceId, 'report')).toEqual([]);
    expect(await readStorageUsed(creator, spaceId)).toBe(0);
  });

  it("keeps the message and ends the admin's access on dismissal", async () => {
    const { spaceId, creator, member, mediaId, reportId } = await reportGroupPhoto();

    await resolveReport(creator, spaceId, reportId, 'dismiss');

    expect(await member.readRecords(spaceId, 'message')).toMatchObject([{ state: 'sent' }]);
    expect((await creator.sendRequest('GET', `/media/${mediaId}`)).statusCode).toBe(404);
  });

  it('refuses a decision by the reported admin', async () => {
    const { spaceId, admin, reportId } = await reportGroupPhoto();

    expect((await resolveReport(admin, spaceId, reportId, 'dismiss')).statusCode).toBe(404);
  });

  it('erases a recalled message from its report', async () => {
    const { spaceId, creator, admin, targetId } = await reportGroupPhoto();

    await recallMessage(admin, spaceId, targetId);

    expect(await creator.readRecords(spaceId, 'report')).toMatchObject([{ messageMedia: null }]);
    expect(await readStorageUsed(creator, spaceId)).toBe(0);
  });

  it('takes reports from an admin who is demoted', async () => {
    const { spaceId, admin, member } = await server.createFamily();
    await sendReport(admin, spaceId, { targetType: 'person', targetId: member.id });
    expect(await admin.readRecords(spaceId, 'report')).toHaveLength(1);

    await server.applyWrite(spaceId, async (write) => {
      const membership = { userId: admin.id, personId: admin.personId, joinedAt: write.now };
      await saveMembership(write, { ...membership, role: 'member', status: 'active' });
      await server.app.get(MembershipHooks).runHooks('roleChanged', write, admin.id);
    });

    expect(await admin.readRecords(spaceId, 'report')).toEqual([]);
  });

  it('removes a reported album photo', async () => {
    const { spaceId, creator, admin, member } = await server.createFamily();
    const item = { id: randomUUID(), mediaId: (await uploadMedia(member, spaceId)).id };
    await member.sendRequest('POST', `/spaces/${spaceId}/album/items`, item);
    const { reportId } = await sendReport(admin, spaceId, {
      targetType: 'photo',
      targetId: item.id,
    });

    expect((await resolveReport(creator, spaceId, reportId, 'remove')).statusCode).toBe(200);

    expect(await member.readRecords(spaceId, 'albumItem')).toEqual([]);
  });

  it('refuses a report of a message that the reporter cannot see', async () => {
    const { spaceId, creator, targetId } = await reportGroupPhoto();

    const { response } = await sendReport(creator, spaceId, { targetType: 'message', targetId });

    expect(response.statusCode).toBe(404);
  });

  it('mails a problem with the app to the operator, and not to admins', async () => {
    const { spaceId, creator, member } = await server.createFamily();

    const { reportId } = await sendReport(member, spaceId, {
      targetType: 'problem',
      details: 'Photos do not load',
    });

    expect((await findOperatorMail(reportId))?.text).toContain('Photos do not load');
    expect(await creator.readRecords(spaceId, 'report')).toEqual([]);
  });

  it('mails a report of the only admin to the operator', async () => {
    const { spaceId, creator } = await server.createSpace();
    const member = await server.addMember(spaceId, 'member');

    const { reportId } = await sendReport(member, spaceId, {
      targetType: 'person',
      targetId: creator.id,
    });

    expect((await findOperatorMail(reportId))?.text).toContain(`Reported user: ${creator.id}`);
  });

  it('refuses the 21st report within an hour', async () => {
    const { spaceId, creator } = await server.createSpace();
    const problem = { targetType: 'problem', details: 'Slow' };
    for (let index = 0; index < 20; index += 1) await sendReport(creator, spaceId, problem);

    expect((await sendReport(creator, spaceId, problem)).response.json().code).toBe('REPORT_LIMIT');
  });
});

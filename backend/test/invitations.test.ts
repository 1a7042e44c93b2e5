import { describe, expect, it, vi } from 'vitest';

import { FakePushSender } from '../dev/fakePush.ts';
import { PushSender } from '../src/adapters/push-sender.ts';
import { DAY_MS } from '../src/domain/local-date.ts';
import { JoinsService } from '../src/invitations/joins.service.ts';
import { SpacePlansService } from '../src/members/space-plans.service.ts';
import { insertBlock } from '../src/safety/blocks.repository.ts';
import { insertPerson } from '../src/tree/persons.repository.ts';
import {
  confirmJoin,
  createLink,
  inviteAccount,
  previewJoin,
  readAccount,
  readLog,
  readSpace,
} from './support/invitation-requests.ts';
import { setUpTestServer } from './support/test-server.ts';

const push = new FakePushSender();
const server = setUpTestServer({
  replacements: [{ provide: PushSender, useValue: push }],
  environment: { APPLE_TEAM_ID: 'TEAM123456', ANDROID_CERT_FINGERPRINTS: 'AA:BB, CC:DD' },
});

function createUsers(userCount: number) {
  return Promise.all(Array.from({ length: userCount }, () => server.createUser()));
}

async function createLinkFamily() {
  const family = await server.createFamily();
  const invitee = await server.createUser({ displayName: 'Lily' });
  return { ...family, invitee, ...(await createLink(family.creator, family.spaceId)) };
}

async function createRequestFamily() {
  const family = await server.createFamily();
  const invitee = await server.createUser({ displayName: 'Lily' });
  const { id, token } = await createLink(family.member, family.spaceId);
  await confirmJoin(invitee, { token });
  return { ...family, invitee, id, token, path: `/spaces/${family.spaceId}/invitations/${id}` };
}

describe('links', () => {
  it('admits the invitee of an admin at once, in the stated position', async () => {
    const { spaceId, creator, invitee, token } = await createLinkFamily();

    expect(await confirmJoin(invitee, { token })).toMatchObject({ status: 'joined', spaceId });

    const person = (await invitee.readRecords(spaceId, 'person')).find(
      ({ userId }) => userId === invitee.id,
    );
    expect(person).toMatchObject({ name: 'Lily', gender: 'f' });
    expect(await invitee.readRecords(spaceId, 'relation')).toMatchObject([
      { type: 'parent', fromPersonId: creator.personId, toPersonId: person?.id },
    ]);
  });

  it('tells the inviter who joined', async () => {
    const { creator, invitee, token } = await createLinkFamily();

    await confirmJoin(invitee, { token });

    expect(push.listNotificationsTo(creator.id)).toMatchObject([
      { title: 'The Lin family', body: 'Lily joined with your invitation' },
    ]);
  });

  it('shows only the name, cover and inviter before joining', async () => {
    const { spaceId, invitee, id, token } = await createLinkFamily();

    expect(await previewJoin(invitee, { token })).toEqual({
      status: 'pending',
      invitationId: id,
      spaceId,
      spaceName: 'The Lin family',
      coverPreset: 0,
      coverImageUri: null,
      anchor: { name: 'Mei', colorIndex: 0 },
      hasInviter: true,
      relationship: { kind: 'daughter' },
      needsApproval: false,
    });
  });

  it('is used up by a confirmation, not by previews, and allows the same user to retry', async () => {
    const { invitee, token } = await createLinkFamily();
    const otherUser = await server.createUser();
    await previewJoin(otherUser, { token });

    expect((await confirmJoin(invitee, { token })).status).toBe('joined');
    expect((await confirmJoin(invitee, { token })).status).toBe('joined');
    expect((await confirmJoin(otherUser, { token })).code).toBe('ALREADY_USED');
  });

  it('stays unused when an existing member confirms it', async () => {
    const { member, invitee, token } = await createLinkFamily();

    await confirmJoin(member, { token });

    expect((await previewJoin(invitee, { token })).status).toBe('pending');
  });

  it('does not readmit a removed member', async () => {
    const { spaceId, creator, invitee, token } = await createLinkFamily();
    await confirmJoin(invitee, { token });
    await creator.sendRequest('DELETE', `/spaces/${spaceId}/members/${invitee.id}`);

    expect((await confirmJoin(invitee, { token })).code).toBe('ALREADY_USED');
  });

  it('admits one of twenty simultaneous users', async () => {
    const { spaceId, creator } = await server.createSpace('ext50');
    const { token } = await createLink(creator, spaceId);

    const results = await Promise.all(
      (await createUsers(20)).map((user) => confirmJoin(user, { token })),
    );

    expect(results.filter(({ status }) => status === 'joined')).toHaveLength(1);
    expect(results.filter(({ code }) => code === 'ALREADY_USED')).toHaveLength(19);
  });

  it('expires after 7 days', async () => {
    const { invitee, token } = await createLinkFamily();

    vi.setSystemTime(Date.now() + 7 * DAY_MS);
    expect((await confirmJoin(invitee, { token })).code).toBe('EXPIRED');
  });

  it('leaves the list once expired, and still says why it fails', async () => {
    const { spaceId, creator, invitee, token } = await createLinkFamily();
    vi.setSystemTime(Date.now() + 7 * DAY_MS);

    await server.jobs.runCronJob('expire_invitations');

    expect((await previewJoin(invitee, { token })).code).toBe('EXPIRED');
    expect(await creator.readRecords(spaceId, 'invitation')).toEqual([]);
  });

  it('is revoked by its inviter, but not by another member', async () => {
    const { spaceId, creator, member, invitee, id, token } = await createLinkFamily();
    const path = `/spaces/${spaceId}/invitations/${id}`;

    expect((await member.sendRequest('DELETE', path)).statusCode).toBe(404);
    await creator.sendRequest('DELETE', path);

    expect((await confirmJoin(invitee, { token })).code).toBe('REVOKED');
  });

  it('is revoked when its inviter leaves', async () => {
    const { spaceId, admin, invitee } = await createLinkFamily();
    const { token } = await createLink(admin, spaceId);

    await admin.sendRequest('DELETE', `/spaces/${spaceId}/membership`);

    expect((await confirmJoin(invitee, { token })).code).toBe('REVOKED');
  });

  it.each([
    ['daughter', true],
    ['sister', false],
  ] as const)('on confirming %s, takes over the named node: %s', async (kind, isTakenOver) => {
    const { spaceId, creator, invitee } = await createLinkFamily();
    const { id: personId } = await server.applyWrite(spaceId, (write) =>
      insertPerson(write, { name: 'Little one' }),
    );
    const { token } = await createLink(creator, spaceId, {
      relationship: { kind: 'daughter' },
      personId,
    });

    await confirmJoin(invitee, { token }, { kind });

    const membership = (await creator.readRecords(spaceId, 'member')).find(
      ({ id }) => id === invitee.id,
    );
    expect(membership).toMatchObject({ status: 'active' });
    expect(membership?.personId === personId).toBe(isTakenOver);
  });
});

describe('capacity', () => {
  it('never exceeds the plan with simultaneous joins', async () => {
    const { spaceId, creator } = await server.createSpace('household');

    const results = await Promise.all(
      (await createUsers(10)).map(async (user) =>
        confirmJoin(user, { token: (await createLink(creator, spaceId)).token }),
      ),
    );

    expect(results.filter(({ code }) => code === 'PLAN_FULL')).toHaveLength(6);
    expect(await creator.readRecords(spaceId, 'member')).toHaveLength(5);
  });

  it('refuses on a lapsed plan, and keeps the link for after its renewal', async () => {
    const { spaceId, invitee, token } = await createLinkFamily();
    const plans = server.app.get(SpacePlansService);

    await plans.setPlan(spaceId, 'household', new Date());
    expect((await confirmJoin(invitee, { token })).code).toBe('PLAN_FULL');
    await plans.setPlan(spaceId, 'household', null);

    expect((await confirmJoin(invitee, { token })).status).toBe('joined');
  });

  it('refuses on a lapsed plan that stores more than the free plan allows', async () => {
    const { spaceId, creator } = await server.createSpace('household');
    const { token } = await createLink(creator, spaceId);
    await server.applyWrite(spaceId, (write) =>
      write.updateSpace({ storageUsedBytes: 2e9, planExpiresAt: new Date(0) }),
    );

    expect((await confirmJoin(await server.createUser(), { token })).code).toBe('PLAN_FULL');
  });

  it('is checked again at approval, and the request keeps waiting', async () => {
    const { spaceId, admin, invitee, token, path } = await createRequestFamily();
    await server.app.get(SpacePlansService).setPlan(spaceId, 'free', null);

    const response = await admin.sendRequest('POST', `${path}/approval`, {});

    expect(response.json().code).toBe('PLAN_FULL');
    expect((await previewJoin(invitee, { token })).status).toBe('awaitingApproval');
  });
});

describe('approval', () => {
  it("keeps a member's invitee out of the space, and tells the admins", async () => {
    const { spaceId, admin, invitee, id } = await createRequestFamily();

    expect(await readAccount(invitee)).toMatchObject({
      spaces: [],
      invitations: [
        { id, status: 'awaitingApproval', spaceName: 'The Lin family', inviterName: 'Anna' },
      ],
    });
    expect((await invitee.sendRequest('GET', `/spaces/${spaceId}/changes`)).statusCode).toBe(404);
    expect(push.listNotificationsTo(admin.id)).toMatchObject([{ body: 'Lily is waiting to join' }]);
  });

  it('admits the invitee and logs the approval', async () => {
    const { spaceId, admin, invitee, path } = await createRequestFamily();

    await admin.sendRequest('POST', `${path}/approval`, {});

    expect(await readAccount(invitee)).toMatchObject({
      spaces: [{ id: spaceId }],
      invitations: [],
    });
    expect((await readLog(admin, spaceId)).entries).toMatchObject([
      { action: 'joinApproved', actorId: admin.id, targetId: invitee.id },
    ]);
  });

  it("uses the approver's correction", async () => {
    const { spaceId, admin, path } = await createRequestFamily();

    await admin.sendRequest('POST', `${path}/approval`, {
      correction: { relationship: { kind: 'wife' } },
    });

    expect(await admin.readRecords(spaceId, 'relation')).toMatchObject([{ type: 'spouse' }]);
  });

  it.each(['approval', 'rejection'])('refuses %s by an ordinary member', async (decision) => {
    const { member, path } = await createRequestFamily();

    expect((await member.sendRequest('POST', `${path}/${decision}`, {})).statusCode).toBe(404);
  });

  it('keeps a rejection final, and names the applicant in the log', async () => {
    const { spaceId, creator, admin, invitee, token, path } = await createRequestFamily();

    await admin.sendRequest('POST', `${path}/rejection`);

    expect((await creator.sendRequest('POST', `${path}/approval`, {})).json().code).toBe(
      'ALREADY_ANSWERED',
    );
    expect((await confirmJoin(invitee, { token })).status).toBe('rejected');
    expect((await readLog(admin, spaceId)).entries).toMatchObject([
      { action: 'joinRejected', targetName: 'Lily' },
    ]);
  });

  it('shows a request only while a member is an admin', async () => {
    const { spaceId, creator, admin } = await createRequestFamily();
    expect(await admin.readRecords(spaceId, 'invitation')).toMatchObject([{ inviteeName: 'Lily' }]);

    await creator.sendRequest('PUT', `/spaces/${spaceId}/members/${admin.id}/role`, {
      role: 'member',
    });

    expect(await admin.readRecords(spaceId, 'invitation')).toEqual([]);
  });

  it("drops a request when the applicant joins through an admin's link", async () => {
    const { spaceId, admin, invitee } = await createRequestFamily();

    await confirmJoin(invitee, { token: (await createLink(admin, spaceId)).token });

    expect(await admin.readRecords(spaceId, 'invitation')).toEqual([]);
  });

  it('drops the requests of an account that is being deleted', async () => {
    const { spaceId, admin, invitee } = await createRequestFamily();

    await server.app.get(JoinsService).withdrawAllJoins(invitee.id);

    expect(await admin.readRecords(spaceId, 'invitation')).toEqual([]);
  });
});

describe('the space code', () => {
  it('needs approval even from the creator, and makes one request per user', async () => {
    const { spaceId, creator } = await server.createSpace();
    const applicant = await server.createUser();
    const key = {
      code: (await readSpace(creator, spaceId)).inviteCode.toLowerCase(),
      inviterId: creator.id,
    };

    await confirmJoin(applicant, key);

    expect((await confirmJoin(applicant, key)).status).toBe('awaitingApproval');
    expect(await creator.readRecords(spaceId, 'invitation')).toHaveLength(1);
  });

  it('relates the applicant to the creator when the named inviter is not a member', async () => {
    const { spaceId, creator, invitee } = await createLinkFamily();
    const code = (await readSpace(creator, spaceId)).inviteCode;

    const preview = await previewJoin(invitee, {
      code,
      inviterId: invitee.id,
      relationship: { kind: 'son' },
    });

    expect(preview).toMatchObject({
      anchor: { name: 'Mei' },
      hasInviter: false,
      relationship: null,
    });
  });

  it('stops working when replaced', async () => {
    const { spaceId, admin, invitee } = await createLinkFamily();
    const code = (await readSpace(admin, spaceId)).inviteCode;

    await admin.sendRequest('POST', `/spaces/${spaceId}/invite-code`);

    expect((await previewJoin(invitee, { code })).code).toBe('INVITATION_NOT_FOUND');
  });

  it('allows 20 attempts an hour', async () => {
    const user = await server.createUser();
    const key = { code: '22222222' };
    await Promise.all(Array.from({ length: 19 }, () => previewJoin(user, key)));

    expect((await previewJoin(user, key)).code).toBe('INVITATION_NOT_FOUND');
    expect((await previewJoin(user, key)).code).toBe('RATE_LIMITED');
  });
});

describe('account IDs', () => {
  it('lets only the target accept', async () => {
    const { spaceId, creator, invitee } = await createLinkFamily();
    const key = {
      invitationId: (await inviteAccount(creator, spaceId, invitee.row.accountId)).json().id,
    };

    expect((await readAccount(invitee)).invitations).toMatchObject([
      { status: 'pending', inviterName: 'Mei' },
    ]);
    expect((await confirmJoin(await server.createUser(), key)).code).toBe('INVITATION_NOT_FOUND');
    expect((await confirmJoin(invitee, key)).status).toBe('joined');
  });

  it('closes a declined invitation', async () => {
    const { spaceId, member, invitee } = await createLinkFamily();
    const { id } = (await inviteAccount(member, spaceId, invitee.row.accountId)).json();

    await invitee.sendRequest('DELETE', `/joins/${id}`);

    expect((await readAccount(invitee)).invitations).toEqual([]);
    expect(await member.readRecords(spaceId, 'invitation')).toEqual([]);
  });

  it('names an unknown ID', async () => {
    const { spaceId, creator } = await server.createSpace();

    expect((await inviteAccount(creator, spaceId, '222222222')).json().code).toBe(
      'ACCOUNT_NOT_FOUND',
    );
  });

  it('names an existing member', async () => {
    const { spaceId, creator, member } = await server.createFamily();

    expect((await inviteAccount(creator, spaceId, member.row.accountId)).json().code).toBe(
      'ALREADY_MEMBER',
    );
  });

  it('drops the invitation of a blocked inviter without telling them', async () => {
    const { spaceId, creator, invitee } = await createLinkFamily();
    await insertBlock(server.db, { userId: invitee.id, blockedUserId: creator.id });

    const response = await inviteAccount(creator, spaceId, invitee.row.accountId);

    expect(response.statusCode).toBe(200);
    expect((await readAccount(invitee)).invitations).toEqual([]);
    expect(push.listNotificationsTo(invitee.id)).toEqual([]);
  });
});

describe('public pages', () => {
  it.each([
    ['fr-FR,en;q=0.8,zh;q=0.5', 'You’re invited to Kinyard'],
    ['zh-CN,zh;q=0.9', '家人邀请你来合院'],
    ['zh-HK,en;q=0.8', '家人邀請你來合院'],
  ])('serves the landing page for %s', async (acceptLanguage, title) => {
    const response = await server.app.inject({
      url: '/join',
      headers: { 'accept-language': acceptLanguage },
    });

    expect(response.headers['content-type']).toBe('text/html; charset=utf-8');
    expect(response.body).toContain(`<h1>${title}</h1>`);
  });

  it('associates the app on both platforms', async () => {
    const apple = await server.app.inject({ url: '/.well-known/apple-app-site-association' });
    const android = await server.app.inject({ url: '/.well-known/assetlinks.json' });

    expect(apple.json().applinks.details).toEqual([
      { appIDs: ['TEAM123456.app.kinyard'], components: [{ '/': '/join' }] },
    ]);
    expect(android.json()).toMatchObject([
      { target: { package_name: 'app.kinyard', sha256_cert_fingerprints: ['AA:BB', 'CC:DD'] } },
    ]);
  });
});

import { randomUUID } from 'node:crypto';

import type { DevApi, TestUser } from './devApi';

const DAUGHTER = { kind: 'daughter' };

async function postJson<Body>(user: TestUser, route: string, data: object): Promise<Body> {
  return (await user.api.post(route, { data, failOnStatusCode: true })).json();
}

/** Creates Mei, the only member of a space on the free plan. */
export async function createFreeSpace(devApi: DevApi): Promise<TestUser & { inviteCode: string }> {
  const user = await devApi.createUser('Mei');
  const space = { id: randomUUID(), name: 'The Chen family' };
  const { inviteCode } = await postJson<{ inviteCode: string }>(user, '/spaces', space);
  return { ...user, spaceId: space.id, inviteCode };
}

/** Creates a link for the inviter's daughter, `dayCount` days ago. `path` opens it in the preview. */
export async function createLink(inviter: TestUser, dayCount = 0) {
  const { spaceId } = inviter;
  const route = `/spaces/${spaceId}/invitations/links`;
  const { id, token } = await postJson<{ id: string; token: string }>(inviter, route, {
    relationship: DAUGHTER,
  });
  if (dayCount > 0) {
    const data = { spaceId, invitationId: id, dayCount };
    await inviter.api.post('/dev/invitations/backdating', { data, failOnStatusCode: true });
  }
  return { id, token, path: `/join#${token}` };
}

export async function confirmJoin(
  invitee: TestUser,
  key: { token: string } | { code: string },
): Promise<string> {
  const body = { key, relationship: DAUGHTER };
  return (await postJson<{ invitationId: string }>(invitee, '/joins', body)).invitationId;
}

export async function inviteAccount(inviter: TestUser, invitee: TestUser): Promise<void> {
  const { user } = await (await invitee.api.get('/account')).json();
  const body = { accountId: user.accountId, relationship: DAUGHTER };
  await postJson(inviter, `/spaces/${inviter.spaceId}/invitations/accounts`, body);
}

import type { JoinKey } from '../../src/domain/invitations.ts';
import type { Relationship } from '../../src/domain/tree/relationship.ts';
import type { Placement } from '../../src/invitations/invitations.schemas.ts';
import type { TestUser } from './test-user.ts';

const DAUGHTER: Relationship = { kind: 'daughter' };

export async function createLink(
  inviter: TestUser,
  spaceId: string,
  placement: Placement = { relationship: DAUGHTER },
): Promise<{ id: string; token: string }> {
  const response = await inviter.sendRequest(
    'POST',
    `/spaces/${spaceId}/invitations/links`,
    placement,
  );
  return response.json();
}

export function inviteAccount(inviter: TestUser, spaceId: string, accountId: string) {
  const body = { accountId, relationship: DAUGHTER };
  return inviter.sendRequest('POST', `/spaces/${spaceId}/invitations/accounts`, body);
}

export async function previewJoin(user: TestUser, key: JoinKey) {
  return (await user.sendRequest('POST', '/joins/preview', { key })).json();
}

export async function confirmJoin(user: TestUser, key: JoinKey, relationship = DAUGHTER) {
  return (await user.sendRequest('POST', '/joins', { key, relationship })).json();
}

export async function readSpace(member: TestUser, spaceId: string) {
  const [space] = await member.readRecords(spaceId, 'space');
  if (!space) throw new Error(`spaceId ${spaceId} has no record`);
  return space;
}

export async function readAccount(user: TestUser) {
  return (await user.sendRequest('GET', '/account')).json();
}

export async function readLog(admin: TestUser, spaceId: string, query = '') {
  return (await admin.sendRequest('GET', `/spaces/${spaceId}/management-log${query}`)).json();
}

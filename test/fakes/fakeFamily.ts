import type { Member, Person, Space, Tokens } from '@src/lib/api/generated';

import { FakeServer } from './fakeServer';

function createId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export const SPACE_ID = createId(1);
/** The signed-in user. */
export const MEI = { userId: createId(10), personId: createId(11) };
/** Mei's husband, an admin. */
export const WEI = { userId: createId(20), personId: createId(21) };
/** Their daughter, a member. */
export const ANNA = { userId: createId(30), personId: createId(31) };
/** Their son, who has no account. */
export const LEO = { userId: null, personId: createId(41) };

export function createSpace(values: Partial<Space> = {}): Space {
  return {
    id: SPACE_ID,
    name: 'The Lin family',
    coverPreset: 0,
    coverPhoto: null,
    creatorId: MEI.userId,
    currency: 'GBP',
    plan: 'household',
    planExpiresAt: null,
    storageUsedBytes: 0,
    inviteCode: 'K7QM2XRD',
    ...values,
  };
}

export function createMember(
  { userId, personId }: typeof MEI,
  values: Partial<Member> = {},
): Member {
  return {
    id: userId,
    personId,
    role: 'member',
    status: 'active',
    timeZone: 'UTC',
    joinedAt: '2026-01-01T00:00:00.000Z',
    ...values,
  };
}

export function createPerson(values: Pick<Person, 'id' | 'name'> & Partial<Person>): Person {
  return {
    userId: null,
    gender: 'unknown',
    colorIndex: 0,
    birthMonth: null,
    birthDay: null,
    isLunarBirthday: false,
    isDeceased: false,
    isPlaceholder: false,
    isRemoved: false,
    photoId: null,
    ...values,
  };
}

/** Returns unsigned tokens that never expire. */
export function createTokens(userId = MEI.userId): Tokens {
  const claims = Buffer.from(JSON.stringify({ sub: userId, exp: 2 ** 40 })).toString('base64url');
  return { accessToken: `header.${claims}.signature`, refreshToken: 'refresh-token' };
}

/** Returns a server on which Mei has an account and no space. */
export function createAccountServer(): FakeServer {
  const names = { accountId: 'M4K8PQ2WX', email: 'mei@example.com', displayName: 'Mei' };
  return new FakeServer({
    id: MEI.userId,
    ...names,
    photoId: null,
    language: 'en',
    theme: 'modern',
    timeZone: 'UTC',
  });
}

/** Returns a server on which Mei has `role` in the Lin family's space. */
export function createFamilyServer(role: Member['role'] = 'creator'): FakeServer {
  const server = createAccountServer();
  const isCreator = role === 'creator';
  server.publishRecord(
    SPACE_ID,
    'space',
    createSpace({ creatorId: (isCreator ? MEI : WEI).userId }),
  );
  server.publishRecord(SPACE_ID, 'member', createMember(MEI, { role }));
  server.publishRecord(
    SPACE_ID,
    'member',
    createMember(WEI, { role: isCreator ? 'admin' : 'creator' }),
  );
  server.publishRecord(SPACE_ID, 'member', createMember(ANNA));

  const people = [
    [MEI, 'Mei', 'f'],
    [WEI, 'Wei', 'm'],
    [ANNA, 'Anna', 'f'],
    [LEO, 'Leo', 'm'],
  ] as const;
  for (const [colorIndex, [{ userId, personId }, name, gender]] of people.entries()) {
    server.publishRecord(
      SPACE_ID,
      'person',
      createPerson({ id: personId, userId, name, gender, colorIndex }),
    );
  }
  const relations = [
    ['spouse', MEI, WEI],
    ['parent', MEI, ANNA],
    ['parent', WEI, ANNA],
    ['parent', MEI, LEO],
    ['parent', WEI, LEO],
  ] as const;
  for (const [index, [type, from, to]] of relations.entries()) {
    server.publishRecord(SPACE_ID, 'relation', {
      id: createId(100 + index),
      type,
      fromPersonId: from.personId,
      toPersonId: to.personId,
      isFormer: false,
    });
  }
  return server;
}

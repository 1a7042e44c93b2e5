import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { persons } from '../src/db/schema/tree.ts';
import { getRelationshipGender, type Relationship } from '../src/domain/tree/relationship.ts';
import { planTreeEdit, type TreeEdit } from '../src/domain/tree/tree-edits.ts';
import { MembershipHooks } from '../src/spaces/membership-hooks.ts';
import { TreeService, type MemberPlacement } from '../src/tree/tree.service.ts';
import { setUpTestServer, type TestMember } from './support/test-server.ts';

const server = setUpTestServer();

function createTreeClient(spaceId: string, member: TestMember) {
  const url = `/spaces/${spaceId}`;
  const sendRelative = (name: string, relationship: Relationship, values: object = {}) =>
    member.sendRequest('POST', `${url}/people`, {
      id: randomUUID(),
      name,
      gender: getRelationshipGender(relationship),
      birthday: null,
      isDeceased: false,
      anchorPersonId: member.personId,
      relationship,
      ...values,
    });
  return {
    ...member,
    sendRelative,
    addRelative: async (name: string, relationship: Relationship, values?: object) =>
      (await sendRelative(name, relationship, values)).json<{ id: string }>().id,
    editPerson: (personId: string, changes: object) =>
      member.sendRequest('PATCH', `${url}/people/${personId}`, {
        changes,
        baseVersion: 0,
        editedAt: new Date().toISOString(),
      }),
    editTree: (edit: TreeEdit) =>
      member.sendRequest('POST', `${url}/tree-edits`, { edit, idSeed: randomUUID() }),
    setTerm: (personId: string, term: string) =>
      member.sendRequest('PUT', `${url}/people/${personId}/custom-term`, { term }),
    readTerms: () => member.readRecords(spaceId, 'customTerm'),
    readPeople: () => member.readRecords(spaceId, 'person'),
    readPerson: async (personId: string) =>
      (await member.readRecords(spaceId, 'person')).find(({ id }) => id === personId),
    readRelations: () => member.readRecords(spaceId, 'relation'),
    readAgeOrders: () => member.readRecords(spaceId, 'ageOrder'),
  };
}

async function createFamily() {
  const { spaceId, creator, member } = await server.createFamily();
  return {
    spaceId,
    mei: createTreeClient(spaceId, creator),
    anna: createTreeClient(spaceId, member),
  };
}

describe('adding a relative', () => {
  it('shows the person and the relation to every member', async () => {
    const { mei, anna } = await createFamily();
    const birthday = { month: 2, day: 29, isLunar: false };

    const leoId = await mei.addRelative(' Leo ', { kind: 'son' }, { birthday });

    expect(await anna.readPerson(leoId)).toMatchObject({
      name: 'Leo',
      birthMonth: 2,
      birthDay: 29,
    });
    expect(await anna.readRelations()).toMatchObject([
      { type: 'parent', fromPersonId: mei.personId, toPersonId: leoId },
    ]);
  });

  it("stores the records that the phone's optimistic write planned", async () => {
    const { mei } = await createFamily();
    const relationship: Relationship = { kind: 'uncle', side: 'father', age: 'older' };
    const people = await mei.readPeople();

    const personId = await mei.addRelative('Guo', relationship);

    const plan = planTreeEdit(
      {
        people: [...people, { id: personId, gender: 'm', isPlaceholder: false }],
        relations: [],
        ageOrders: [],
      },
      { type: 'place', personId, anchorPersonId: mei.personId, relationship },
      personId,
    );
    expect(await mei.readRelations()).toEqual(plan.addedRelations);
    expect(await mei.readAgeOrders()).toEqual(plan.addedAgeOrders);
  });

  it('refuses 30 February', async () => {
    const { mei } = await createFamily();

    const response = await mei.sendRelative(
      'Leo',
      { kind: 'son' },
      { birthday: { month: 2, day: 30, isLunar: false } },
    );

    expect(response.json()).toMatchObject({
      code: 'INVALID_INPUT',
      message: expect.stringContaining('birthday'),
    });
  });

  it('admits two of three parents who are added at once', async () => {
    const { mei } = await createFamily();

    const responses = await Promise.all(
      ['A', 'B', 'C'].map((name) => mei.sendRelative(name, { kind: 'mother' })),
    );

    expect(responses.map((response) => response.json().code).filter(Boolean)).toEqual([
      'TOO_MANY_PARENTS',
    ]);
    expect(await mei.readPeople()).toHaveLength(5);
  });

  it('refuses an anchor from another space', async () => {
    const [{ mei }, other] = [await createFamily(), await server.createSpace()];

    const response = await mei.sendRelative(
      'Leo',
      { kind: 'son' },
      { anchorPersonId: other.creator.personId },
    );

    expect(response.statusCode).toBe(404);
  });

  it('refuses the nil UUID, from which no relation ID can be derived', async () => {
    const { mei } = await createFamily();

    const response = await mei.sendRelative(
      'Leo',
      { kind: 'son' },
      { id: '00000000-0000-0000-0000-000000000000' },
    );

    expect(response.json().code).toBe('INVALID_INPUT');
  });

  it('refuses person 1,001', async () => {
    const { spaceId, mei } = await createFamily();
    await server.db
      .insert(persons)
      .values(Array.from({ length: 997 }, () => ({ spaceId, name: 'X', colorIndex: 0 })));

    expect((await mei.sendRelative('Leo', { kind: 'son' })).json().code).toBe('TREE_FULL');
  });
});

describe('editing a person', () => {
  it('lets any member clear the birthday of a relative without an account', async () => {
    const { mei, anna } = await createFamily();
    const leoId = await mei.addRelative(
      'Leo',
      { kind: 'son' },
      { birthday: { month: 1, day: 30, isLunar: true } },
    );

    await anna.editPerson(leoId, { birthday: null });

    expect(await mei.readPerson(leoId)).toMatchObject({
      name: 'Leo',
      birthDay: null,
      isLunarBirthday: false,
    });
  });

  it("lets only the member change a member's profile", async () => {
    const { mei, anna } = await createFamily();

    expect((await mei.editPerson(anna.personId, { gender: 'm' })).statusCode).toBe(404);
    expect((await anna.editPerson(anna.personId, { gender: 'f' })).statusCode).toBe(200);
  });

  it('turns a placeholder into a person when it gets a name', async () => {
    const { mei } = await createFamily();
    await mei.addRelative('Hua', { kind: 'grandmother', side: 'mother' });
    const placeholderId =
      (await mei.readPeople()).find(({ isPlaceholder }) => isPlaceholder)?.id ?? '';

    await mei.editPerson(placeholderId, { name: 'Hui' });

    expect(await mei.readPerson(placeholderId)).toMatchObject({
      gender: 'f',
      isPlaceholder: false,
    });
  });
});

describe('editing the tree', () => {
  it('refuses a cycle', async () => {
    const { mei } = await createFamily();
    const personId = await mei.addRelative('Leo', { kind: 'son' });

    const response = await mei.editTree({
      type: 'link',
      personId,
      link: { step: 'parent', personId: mei.personId },
    });

    expect(response.json().code).toBe('TREE_CYCLE');
  });

  it('refuses a link to a person in another space', async () => {
    const [{ mei }, other] = [await createFamily(), await server.createSpace()];
    const link = { step: 'spouse', personId: other.creator.personId } as const;

    const response = await mei.editTree({ type: 'link', personId: mei.personId, link });

    expect(response.json().code).toBe('RECORD_DELETED');
  });

  it('marks a marriage as ended', async () => {
    const { mei } = await createFamily();
    const spouseId = await mei.addRelative('Tom', { kind: 'husband' });

    await mei.editTree({
      type: 'setMarriageStatus',
      personId: mei.personId,
      spouseId,
      isFormer: true,
    });

    expect(await mei.readRelations()).toMatchObject([{ type: 'spouse', isFormer: true }]);
  });

  it('keeps only the name of a removed relative, and refuses later edits', async () => {
    const { mei } = await createFamily();
    const personId = await mei.addRelative(
      'Leo',
      { kind: 'son' },
      { birthday: { month: 1, day: 2, isLunar: false } },
    );

    await mei.editTree({ type: 'remove', personId });

    expect(await mei.readPerson(personId)).toMatchObject({
      name: 'Leo',
      isRemoved: true,
      birthDay: null,
    });
    expect(await mei.readRelations()).toEqual([]);
    expect((await mei.editPerson(personId, { name: 'Leon' })).json().code).toBe('RECORD_DELETED');
  });

  it('refuses to remove a member', async () => {
    const { mei, anna } = await createFamily();

    expect((await mei.editTree({ type: 'remove', personId: anna.personId })).statusCode).toBe(404);
  });
});

describe('a custom term', () => {
  it('reaches only the user who set it', async () => {
    const { mei, anna } = await createFamily();

    await anna.setTerm(mei.personId, '老妈');

    expect(await anna.readTerms()).toMatchObject([{ personId: mei.personId, term: '老妈' }]);
    expect(await mei.readTerms()).toEqual([]);
  });

  it('is removed by an empty term', async () => {
    const { mei, anna } = await createFamily();
    await anna.setTerm(mei.personId, '老妈');

    await anna.setTerm(mei.personId, ' ');

    expect(await anna.readTerms()).toEqual([]);
  });

  it("is erased with the user's private data", async () => {
    const { spaceId, mei, anna } = await createFamily();
    await anna.setTerm(mei.personId, '老妈');

    await server.applyWrite(spaceId, (write) =>
      server.app.get(MembershipHooks).runHooks('erasePrivateData', write, anna.id),
    );

    expect(await anna.readTerms()).toEqual([]);
  });
});

describe('placing a joining member', () => {
  async function createJoinableFamily() {
    const family = await createFamily();
    const defaults = { userId: randomUUID(), name: 'Lily', anchorPersonId: family.mei.personId };
    const placeMember = (placement: Pick<MemberPlacement, 'relationship' | 'personId'>) =>
      server.applyWrite(family.spaceId, (write) =>
        server.app.get(TreeService).placeMember(write, { ...defaults, ...placement }),
      );
    return { ...family, placeMember };
  }

  it('creates a node with the gender of the relationship', async () => {
    const { mei, placeMember } = await createJoinableFamily();
    await mei.addRelative('Rose', { kind: 'daughter' });

    const personId = await placeMember({ relationship: { kind: 'daughter' } });

    expect(await mei.readPerson(personId)).toMatchObject({ name: 'Lily', gender: 'f' });
    expect(await mei.readRelations()).toHaveLength(2);
  });

  it('takes over the invited node and keeps its relations', async () => {
    const { mei, placeMember } = await createJoinableFamily();
    const personId = await mei.addRelative('Baby', { kind: 'daughter' });

    expect(await placeMember({ relationship: { kind: 'relative' }, personId })).toBe(personId);
    expect(await mei.readRelations()).toHaveLength(1);
  });

  it('takes over the mother who is already in the tree', async () => {
    const { mei, placeMember } = await createJoinableFamily();
    const motherId = await mei.addRelative('Mum', { kind: 'mother' });

    expect(await placeMember({ relationship: { kind: 'mother' } })).toBe(motherId);
  });

  it("never takes over another member's node", async () => {
    const { anna, placeMember } = await createJoinableFamily();

    expect(
      await placeMember({ relationship: { kind: 'sister' }, personId: anna.personId }),
    ).not.toBe(anna.personId);
  });

  it('gives a returning member their own node', async () => {
    const { placeMember } = await createJoinableFamily();
    const personId = await placeMember({ relationship: { kind: 'sister' } });

    expect(await placeMember({ relationship: { kind: 'daughter' } })).toBe(personId);
  });
});

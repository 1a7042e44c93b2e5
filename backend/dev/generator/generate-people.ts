import { randomUUID } from 'node:crypto';

import { insertUser } from '../../src/accounts/users.repository.ts';
import type { TreeRelation } from '../../src/domain/tree/family-graph.ts';
import { saveMembership } from '../../src/spaces/memberships.repository.ts';
import { SpacesService } from '../../src/spaces/spaces.service.ts';
import type { SpaceWrite } from '../../src/sync/space-write.ts';
import { insertPerson } from '../../src/tree/persons.repository.ts';
import { saveTreeChanges } from '../../src/tree/tree.repository.ts';
import { GENERATED_ZONE, getHistoryStart, type Generation } from './generation.ts';
import { getItem } from './random.ts';
import { getPersonName } from './texts.ts';

const CHILDREN_PER_COUPLE = 3;

/** People 2n and 2n + 1 are a couple, and person 2n is a child of an earlier couple. */
export async function generatePeople(generation: Generation, write: SpaceWrite): Promise<void> {
  const { members, random, size, getService, now } = generation;
  const personIds = [
    ...members.map(({ personId }) => personId),
    ...Array.from({ length: size.relativeCount }, () => randomUUID()),
  ];
  for (const [index, id] of personIds.entries()) {
    const member = members[index];
    const gender = index % 4 === 0 || index % 4 === 3 ? 'f' : 'm';
    const name = getPersonName(gender, index);
    await insertPerson(write, {
      id,
      userId: member?.userId,
      name,
      gender,
      colorIndex: index,
      birthMonth: random.pickInteger(1, 12),
      birthDay: random.pickInteger(1, 28),
      isLunarBirthday: random.hasChance(20),
    });
    if (!member) continue;

    await insertUser(write.db, {
      id: member.userId,
      email: member.email,
      displayName: name,
      birthYear: random.pickInteger(1945, 2005),
      language: 'en',
      timeZone: GENERATED_ZONE,
    });
    const role = (['creator', 'admin'] as const)[index] ?? 'member';
    const membership = { userId: member.userId, personId: id, role } as const;
    await getService(SpacesService).addMember(write, membership);
    await saveMembership(write, {
      ...membership,
      status: 'active',
      joinedAt: getHistoryStart(now),
    });
  }
  await saveTreeChanges(write, {
    addedRelations: personIds.flatMap((_, index) => listRelations(personIds, index)),
    addedAgeOrders: [],
    addedPlaceholders: [],
    removedPlaceholderIds: [],
    removedRelationIds: [],
    removedAgeOrderIds: [],
  });
}

function listRelations(personIds: string[], index: number): TreeRelation[] {
  const createRelation = (type: TreeRelation['type'], fromIndex: number) => ({
    id: randomUUID(),
    type,
    fromPersonId: getItem(personIds, fromIndex),
    toPersonId: getItem(personIds, index),
    isFormer: false,
  });
  if (index === 0) return [];
  if (index % 2 === 1) return [createRelation('spouse', index - 1)];
  const parentIndex = 2 * Math.floor((index / 2 - 1) / CHILDREN_PER_COUPLE);
  return [createRelation('parent', parentIndex), createRelation('parent', parentIndex + 1)];
}

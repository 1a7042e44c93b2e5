import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import type { TreePerson } from '@domain/tree/family-graph';
import {
  getCustomTermId,
  MAX_PERSON_COUNT,
  toBirthdayFields,
  toPersonFields,
  type PersonDetails,
} from '@domain/tree/person';
import type { Relationship } from '@domain/tree/relationship';
import { TreeRuleError } from '@domain/tree/tree-draft';
import { planTreeEdit, type TreeEdit } from '@domain/tree/tree-edits';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { useEnqueueMutation } from '@src/hooks/sync/useOutbox';
import { ApiError } from '@src/lib/api/apiError';
import type { Person } from '@src/lib/api/generated';
import type { FamilyDirectory } from '@src/models/tree/familyDirectory';
import type { Effect, StoredRecord } from '@src/store/records';

import { usePeople } from './usePeople';

const CONFLICT_STATUS = 409;

function createPersonRecord(values: TreePerson & Partial<Person>): Person {
  return {
    userId: null,
    name: '',
    colorIndex: 0,
    isDeceased: false,
    isRemoved: false,
    photoId: null,
    ...toBirthdayFields(null),
    ...values,
  };
}

/** Runs the server's own planner, so that a broken rule shows at once and also offline. */
function planEffects(
  directory: FamilyDirectory,
  edit: TreeEdit,
  idSeed: string,
  newPeople: Person[] = [],
): Effect[] {
  const people = [...directory.graph.people.values(), ...newPeople];
  try {
    const changes = planTreeEdit({ ...directory, people }, edit, idSeed);
    return [
      ...[...newPeople, ...changes.addedPlaceholders].map((person): Effect => ({
        action: 'put',
        type: 'person',
        record: createPersonRecord(person),
      })),
      ...changes.addedRelations.map((record): Effect => ({
        action: 'put',
        type: 'relation',
        record,
      })),
      ...changes.addedAgeOrders.map((record): Effect => ({
        action: 'put',
        type: 'ageOrder',
        record,
      })),
      ...changes.removedPlaceholderIds.map((id): Effect => ({
        action: 'delete',
        type: 'person',
        id,
      })),
      ...changes.removedRelationIds.map((id): Effect => ({
        action: 'delete',
        type: 'relation',
        id,
      })),
      ...changes.removedAgeOrderIds.map((id): Effect => ({
        action: 'delete',
        type: 'ageOrder',
        id,
      })),
    ];
  } catch (error) {
    throw error instanceof TreeRuleError
      ? new ApiError(error.code, CONFLICT_STATUS, error.message)
      : error;
  }
}

/** Queues changes to the tree. Each rejects with an `ApiError` when it breaks one of its rules. */
export function useTreeActions() {
  const { t } = useTranslation('tree');
  const { directory } = usePeople();
  const userId = useSpace().member.id;
  const enqueueMutation = useEnqueueMutation();

  /** Returns the new person's ID. */
  async function addRelative(
    details: PersonDetails,
    anchorPersonId: string,
    relationship: Relationship,
  ): Promise<string> {
    const personCount = directory.graph.people.size;
    if (personCount >= MAX_PERSON_COUNT) {
      throw new ApiError(
        'TREE_FULL',
        CONFLICT_STATUS,
        `personCount ${personCount} is at the limit`,
      );
    }
    const id = randomUUID();
    const person = createPersonRecord({
      id,
      gender: details.gender,
      isPlaceholder: false,
      colorIndex: directory.peopleById.size,
      ...toPersonFields(details),
    });
    await enqueueMutation({
      operation: 'addRelative',
      body: { ...details, id, colorIndex: person.colorIndex, anchorPersonId, relationship },
      label: details.name,
      effects: planEffects(
        directory,
        { type: 'place', personId: id, anchorPersonId, relationship },
        id,
        [person],
      ),
    });
    return id;
  }

  function editPerson(
    person: StoredRecord<'person'>,
    changes: Partial<PersonDetails>,
  ): Promise<void> {
    return enqueueMutation({
      operation: 'editPerson',
      path: { personId: person.id },
      body: { changes, baseVersion: person.version, editedAt: new Date().toISOString() },
      label: changes.name ?? person.name,
      effects: [
        { action: 'patch', type: 'person', id: person.id, fields: toPersonFields(changes) },
      ],
    });
  }

  async function editTree(edit: TreeEdit): Promise<void> {
    const idSeed = randomUUID();
    const effects = planEffects(directory, edit, idSeed);
    if (edit.type === 'remove') {
      effects.push({
        action: 'patch',
        type: 'person',
        id: edit.personId,
        fields: { isRemoved: true },
      });
    }
    await enqueueMutation({
      operation: 'editTree',
      body: { edit, idSeed },
      label: t('title'),
      effects,
    });
  }

  /** An empty `term` restores the computed one. */
  function setCustomTerm(person: Person, term: string): Promise<void> {
    const id = getCustomTermId(userId, person.id);
    return enqueueMutation({
      operation: 'setCustomTerm',
      path: { personId: person.id },
      body: { term },
      label: person.name,
      effects: [
        term
          ? { action: 'put', type: 'customTerm', record: { id, personId: person.id, term } }
          : { action: 'delete', type: 'customTerm', id },
      ],
    });
  }

  return { addRelative, editPerson, editTree, setCustomTerm };
}

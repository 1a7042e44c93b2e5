import type { Gender, RelativeAge, StepType } from './kin-path.ts';

export const RELATION_TYPES = ['parent', 'spouse', 'sibling'] as const;

export interface TreePerson {
  id: string;
  gender: Gender;
  /** An unnamed person who exists only to connect others. */
  isPlaceholder: boolean;
}

/** For type `parent`, `fromPersonId` is the parent. The other types are symmetric. */
export interface TreeRelation {
  id: string;
  type: (typeof RELATION_TYPES)[number];
  fromPersonId: string;
  toPersonId: string;
  isFormer: boolean;
}

export interface AgeOrder {
  id: string;
  olderPersonId: string;
  youngerPersonId: string;
}

export interface FamilyTree<Person extends TreePerson = TreePerson> {
  people: readonly Person[];
  relations: readonly TreeRelation[];
  ageOrders: readonly AgeOrder[];
}

type AdjacencyList = Map<string, string[]>;

function addEdge(adjacencyList: AdjacencyList, fromId: string, toId: string): void {
  const targetIds = adjacencyList.get(fromId);
  if (targetIds) targetIds.push(toId);
  else adjacencyList.set(fromId, [toId]);
}

/** Returns the IDs reachable from `startId` by one or more edges, excluding `startId`. */
function findReachableIds(adjacencyList: AdjacencyList, startId: string): Set<string> {
  const reachableIds = new Set(adjacencyList.get(startId));
  for (const id of reachableIds) {
    adjacencyList.get(id)?.forEach((nextId) => reachableIds.add(nextId));
  }
  reachableIds.delete(startId);
  return reachableIds;
}

/** A read-only index of a family tree. Edges to a person who is not in the tree are ignored. */
export class FamilyGraph<Person extends TreePerson = TreePerson> {
  readonly people: ReadonlyMap<string, Person>;
  private readonly parents: AdjacencyList = new Map();
  private readonly children: AdjacencyList = new Map();
  private readonly spouses: AdjacencyList = new Map();
  private readonly formerSpouses: AdjacencyList = new Map();
  private readonly siblingEdges: AdjacencyList = new Map();
  private readonly youngerPeople: AdjacencyList = new Map();

  constructor({ people, relations, ageOrders }: FamilyTree<Person>) {
    this.people = new Map(people.map((person) => [person.id, person]));
    for (const { type, fromPersonId, toPersonId, isFormer } of relations) {
      if (!this.people.has(fromPersonId) || !this.people.has(toPersonId)) continue;
      const marriages = isFormer ? this.formerSpouses : this.spouses;
      const symmetricEdges = type === 'spouse' ? marriages : this.siblingEdges;
      addEdge(type === 'parent' ? this.children : symmetricEdges, fromPersonId, toPersonId);
      addEdge(type === 'parent' ? this.parents : symmetricEdges, toPersonId, fromPersonId);
    }
    for (const order of ageOrders) {
      addEdge(this.youngerPeople, order.olderPersonId, order.youngerPersonId);
    }
  }

  getGender(personId: string): Gender {
    return this.people.get(personId)?.gender ?? 'unknown';
  }

  listParentIds(personId: string): readonly string[] {
    return this.parents.get(personId) ?? [];
  }

  listChildIds(personId: string): readonly string[] {
    return this.children.get(personId) ?? [];
  }

  listSpouseIds(personId: string): readonly string[] {
    return this.spouses.get(personId) ?? [];
  }

  listFormerSpouseIds(personId: string): readonly string[] {
    return this.formerSpouses.get(personId) ?? [];
  }

  /** Returns the siblings connected by sibling edges, which exist only while no parent is known. */
  listLinkedSiblingIds(personId: string): string[] {
    return [...findReachableIds(this.siblingEdges, personId)];
  }

  listSiblingIds(personId: string): string[] {
    const siblingIds = new Set([
      ...this.listParentIds(personId).flatMap((parentId) => this.listChildIds(parentId)),
      ...this.listLinkedSiblingIds(personId),
    ]);
    siblingIds.delete(personId);
    return [...siblingIds];
  }

  /** Returns the people one `step` away from `personId`. Former spouses are excluded. */
  listRelativeIds(personId: string, step: StepType): readonly string[] {
    switch (step) {
      case 'parent':
        return this.listParentIds(personId);
      case 'child':
        return this.listChildIds(personId);
      case 'spouse':
        return this.listSpouseIds(personId);
      case 'sibling':
        return this.listSiblingIds(personId);
    }
  }

  /** One missing parent is no evidence of a half-sibling, so both need two known parents. */
  areHalfSiblings(firstId: string, secondId: string): boolean {
    const firstParentIds = this.listParentIds(firstId);
    const secondParentIds = this.listParentIds(secondId);
    const sharedCount = firstParentIds.filter((id) => secondParentIds.includes(id)).length;
    return sharedCount === 1 && firstParentIds.length === 2 && secondParentIds.length === 2;
  }

  findAncestorIds(personId: string): Set<string> {
    return findReachableIds(this.parents, personId);
  }

  /** Returns everyone known to be younger than `personId`, directly or transitively. */
  findYoungerIds(personId: string): Set<string> {
    return findReachableIds(this.youngerPeople, personId);
  }

  /** Returns the age of `personId` relative to `referenceId`, or undefined where it is unknown. */
  getRelativeAge(personId: string, referenceId: string): RelativeAge | undefined {
    if (this.findYoungerIds(personId).has(referenceId)) return 'older';
    return this.findYoungerIds(referenceId).has(personId) ? 'younger' : undefined;
  }
}

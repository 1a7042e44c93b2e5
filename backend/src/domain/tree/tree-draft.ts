import { FamilyGraph, type FamilyTree, type TreeRelation } from './family-graph.ts';
import type { Gender } from './kin-path.ts';
import type { DirectLink } from './relationship.ts';
import { diffTrees, type TreeChanges } from './tree-changes.ts';

const MAX_PARENT_COUNT = 2;

export type TreeRuleCode =
  'TREE_CYCLE' | 'TOO_MANY_PARENTS' | 'RELATION_CONFLICT' | 'RECORD_DELETED';

export class TreeRuleError extends Error {
  readonly code: TreeRuleCode;

  constructor(code: TreeRuleCode, message: string) {
    super(message);
    this.code = code;
  }
}

function isBetween(relation: TreeRelation, firstId: string, secondId: string): boolean {
  return hasEndpoint(relation, firstId) && hasEndpoint(relation, secondId);
}

function hasEndpoint(relation: TreeRelation, personId: string): boolean {
  return relation.fromPersonId === personId || relation.toPersonId === personId;
}

/** A working copy of a tree whose operations keep its invariants or throw `TreeRuleError`. */
export class TreeDraft {
  private readonly original: FamilyTree;
  private readonly createId: () => string;
  private tree: FamilyTree;
  private cachedGraph: FamilyGraph | undefined;

  constructor(tree: FamilyTree, createId: () => string) {
    this.original = tree;
    this.tree = tree;
    this.createId = createId;
  }

  get graph(): FamilyGraph {
    this.cachedGraph ??= new FamilyGraph(this.tree);
    return this.cachedGraph;
  }

  getChanges(): TreeChanges {
    return diffTrees(this.original, this.tree);
  }

  addPlaceholder(gender: Gender): string {
    const id = this.createId();
    this.update({ people: [...this.tree.people, { id, gender, isPlaceholder: true }] });
    return id;
  }

  assertDistinctPeople(firstId: string, secondId: string): void {
    const missingId = [firstId, secondId].find((id) => !this.graph.people.has(id));
    if (missingId)
      throw new TreeRuleError('RECORD_DELETED', `personId ${missingId} is not in the tree`);
    if (firstId === secondId) {
      throw new TreeRuleError('TREE_CYCLE', `personId ${firstId} cannot be their own relative`);
    }
  }

  /** Makes `subjectId` the `step` of `personId`. A relation that already holds changes nothing. */
  addLink(subjectId: string, { step, personId }: DirectLink): void {
    this.assertDistinctPeople(subjectId, personId);
    if (step === 'parent') this.addParent(subjectId, personId);
    else if (step === 'child') this.addParent(personId, subjectId);
    else if (step === 'spouse') this.addSpouse(subjectId, personId);
    else this.addSibling(subjectId, personId);
  }

  /** Replaces any marriage between the two. */
  addSpouse(fromPersonId: string, toPersonId: string, isFormer = false): void {
    this.assertDistinctPeople(fromPersonId, toPersonId);
    this.assertNotLineal(fromPersonId, toPersonId);
    if (this.graph.listSiblingIds(fromPersonId).includes(toPersonId)) {
      throw new TreeRuleError('RELATION_CONFLICT', `${fromPersonId} is a sibling of ${toPersonId}`);
    }
    const marriage = this.tree.relations.find(
      (relation) => relation.type === 'spouse' && isBetween(relation, fromPersonId, toPersonId),
    );
    if (marriage?.isFormer === isFormer) return;
    this.removeRelations((relation) => relation === marriage);
    this.addRelation({ type: 'spouse', fromPersonId, toPersonId, isFormer });
  }

  /** The newest answer wins: stored orders that would contradict it are removed. */
  setAgeOrder(olderPersonId: string, youngerPersonId: string): void {
    this.assertDistinctPeople(olderPersonId, youngerPersonId);
    const contradictingIds = this.graph.findYoungerIds(youngerPersonId).add(youngerPersonId);
    const ageOrders = this.tree.ageOrders.filter(
      (order) =>
        order.youngerPersonId !== olderPersonId || !contradictingIds.has(order.olderPersonId),
    );
    const isStored = ageOrders.some(
      (order) => order.olderPersonId === olderPersonId && order.youngerPersonId === youngerPersonId,
    );
    if (!isStored) ageOrders.push({ id: this.createId(), olderPersonId, youngerPersonId });
    this.update({ ageOrders });
  }

  removeRelations(isRemoved: (relation: TreeRelation) => boolean): void {
    this.update({ relations: this.tree.relations.filter((relation) => !isRemoved(relation)) });
  }

  /** Removes the relations and age orders of `personId`, and the person if a placeholder. */
  detachPerson(personId: string): void {
    this.removeRelations((relation) => hasEndpoint(relation, personId));
    this.update({
      people: this.tree.people.filter(({ id, isPlaceholder }) => id !== personId || !isPlaceholder),
      ageOrders: this.tree.ageOrders.filter(
        (order) => order.olderPersonId !== personId && order.youngerPersonId !== personId,
      ),
    });
  }

  /** Moves the relations and age orders of `sourceId` to `targetId`, checking each again. */
  transferPosition(sourceId: string, targetId: string): void {
    const { relations, ageOrders } = this.tree;
    const replaceId = (id: string) => (id === sourceId ? targetId : id);
    this.detachPerson(sourceId);
    for (const relation of relations) {
      if (!hasEndpoint(relation, sourceId) || hasEndpoint(relation, targetId)) continue;
      const [fromId, toId] = [replaceId(relation.fromPersonId), replaceId(relation.toPersonId)];
      if (relation.type === 'spouse') this.addSpouse(fromId, toId, relation.isFormer);
      else this.addLink(fromId, { step: relation.type, personId: toId });
    }
    for (const order of ageOrders) {
      if (order.olderPersonId !== sourceId && order.youngerPersonId !== sourceId) continue;
      const [olderId, youngerId] = [order.olderPersonId, order.youngerPersonId].map(replaceId);
      if (olderId && youngerId && olderId !== youngerId) this.setAgeOrder(olderId, youngerId);
    }
  }

  private update(changes: Partial<FamilyTree>): void {
    this.tree = { ...this.tree, ...changes };
    this.cachedGraph = undefined;
  }

  private addRelation(relation: Omit<TreeRelation, 'id'>): void {
    this.update({ relations: [...this.tree.relations, { id: this.createId(), ...relation }] });
  }

  private addParent(parentId: string, childId: string): void {
    const { graph } = this;
    const parentIds = graph.listParentIds(childId);
    if (parentIds.includes(parentId)) return;
    const placeholderId = parentIds.find(
      (id) =>
        graph.people.get(id)?.isPlaceholder && graph.getGender(id) === graph.getGender(parentId),
    );
    if (placeholderId) return this.transferPosition(placeholderId, parentId);

    // Sibling edges stand for unknown shared parents, so the first parent replaces them.
    const childIds = [childId, ...graph.listLinkedSiblingIds(childId)];
    childIds.forEach((id) => this.assertParentAllowed(parentId, id));
    this.removeRelations(
      ({ type, fromPersonId }) => type === 'sibling' && childIds.includes(fromPersonId),
    );
    for (const toPersonId of childIds) {
      this.addRelation({ type: 'parent', fromPersonId: parentId, toPersonId, isFormer: false });
    }
  }

  private assertParentAllowed(parentId: string, childId: string): void {
    const { graph } = this;
    if (parentId === childId || graph.findAncestorIds(parentId).has(childId)) {
      throw new TreeRuleError('TREE_CYCLE', `childId ${childId} is an ancestor of ${parentId}`);
    }
    if (graph.listParentIds(childId).length >= MAX_PARENT_COUNT) {
      throw new TreeRuleError(
        'TOO_MANY_PARENTS',
        `childId ${childId} already has ${MAX_PARENT_COUNT} parents`,
      );
    }
    const isSpouse = this.tree.relations.some(
      (relation) => relation.type === 'spouse' && isBetween(relation, parentId, childId),
    );
    if (isSpouse || graph.listSiblingIds(childId).includes(parentId)) {
      throw new TreeRuleError(
        'RELATION_CONFLICT',
        `parentId ${parentId} is a spouse or sibling of childId ${childId}`,
      );
    }
  }

  private assertNotLineal(firstId: string, secondId: string): void {
    const { graph } = this;
    if (
      graph.findAncestorIds(firstId).has(secondId) ||
      graph.findAncestorIds(secondId).has(firstId)
    ) {
      throw new TreeRuleError(
        'TREE_CYCLE',
        `one of ${firstId}, ${secondId} descends from the other`,
      );
    }
  }

  private addSibling(firstId: string, secondId: string): void {
    const { graph } = this;
    if (graph.listSiblingIds(firstId).includes(secondId)) return;
    this.assertNotLineal(firstId, secondId);
    if (
      [...graph.listSpouseIds(firstId), ...graph.listFormerSpouseIds(firstId)].includes(secondId)
    ) {
      throw new TreeRuleError('RELATION_CONFLICT', `${firstId} is a spouse of ${secondId}`);
    }
    if (graph.listParentIds(firstId).length + graph.listParentIds(secondId).length === 0) {
      this.addRelation({
        type: 'sibling',
        fromPersonId: firstId,
        toPersonId: secondId,
        isFormer: false,
      });
      return;
    }
    this.copyParents(secondId, firstId);
    this.copyParents(firstId, secondId);
  }

  private copyParents(sourceChildId: string, targetChildId: string): void {
    const { graph } = this;
    const targetGenders = graph.listParentIds(targetChildId).map((id) => graph.getGender(id));
    for (const parentId of graph.listParentIds(sourceChildId)) {
      const isRedundantPlaceholder =
        graph.people.get(parentId)?.isPlaceholder &&
        targetGenders.includes(graph.getGender(parentId));
      if (!isRedundantPlaceholder) this.addParent(parentId, targetChildId);
    }
  }
}

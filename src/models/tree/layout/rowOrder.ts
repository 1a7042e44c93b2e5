import type { FamilyGraph } from '@domain/tree/family-graph';

import { getMean } from './geometry';

/** Partners who stay side by side, as person IDs from left to right. */
export type Unit = string[];

type Side = 'left' | 'right';

/** Orders the units of one connected family so that few connectors cross. */
class UnitOrderer {
  private readonly visitedIds = new Set<string>();

  constructor(
    private readonly graph: FamilyGraph,
    private readonly generations: ReadonlyMap<string, number>,
  ) {}

  /**
   * Starts with the origin's household and descendants, then adds each generation of ancestors with
   * their other descendants further out: a left partner's family to the left, and so on.
   */
  listUnits(originId: string): Unit[] {
    const originUnit = this.createUnit([originId]);
    const ancestors = this.reserveAncestors(originUnit, originId);
    const units = [originUnit, ...this.collectDescendants(originUnit)];
    for (const { personId, parentUnit, side } of ancestors) {
      if (parentUnit && personId === originId) {
        units.push(...this.collectRightHalfSiblings(parentUnit, personId));
      }
      const branch = parentUnit
        ? [parentUnit, ...this.collectDescendants(parentUnit)]
        : this.collectBranches(this.graph.listLinkedSiblingIds(personId));
      if (side === 'left') units.unshift(...branch);
      else units.push(...branch);
    }
    return [...units, ...this.collectBranches([...this.generations.keys()])];
  }

  /** Creates the units of all ancestors first, so that no other branch can claim one. */
  private reserveAncestors(originUnit: Unit, originId: string) {
    const ancestors: { personId: string; parentUnit: Unit | undefined; side: Side }[] = [];
    const queue: { unit: Unit; pivotId?: string; side?: Side }[] = [
      { unit: originUnit, pivotId: originId },
    ];
    for (const { unit, pivotId, side: unitSide } of queue) {
      const pivotIndex = pivotId ? unit.indexOf(pivotId) : unitSide === 'left' ? unit.length : -1;
      const innerFirstIds = [
        ...unit.slice(0, pivotIndex + 1).reverse(),
        ...unit.slice(pivotIndex + 1),
      ];
      for (const personId of innerFirstIds) {
        const side = unit.indexOf(personId) <= pivotIndex ? 'left' : 'right';
        const parentIds = this.listUnvisitedParentIds(personId);
        const parentUnit = parentIds.length > 0 ? this.createUnit(parentIds) : undefined;
        ancestors.push({ personId, parentUnit, side });
        if (!parentUnit) continue;
        queue.push({
          unit: parentUnit,
          side,
          pivotId: personId === originId ? parentIds[0] : undefined,
        });
      }
    }
    return ancestors;
  }

  /** Fathers come first, so that the paternal side is on the left. */
  private listUnvisitedParentIds(personId: string): string[] {
    const isFather = (id: string) => Number(this.graph.getGender(id) === 'm');
    return this.graph
      .listParentIds(personId)
      .filter((id) => !this.visitedIds.has(id))
      .sort((first, second) => isFather(second) - isFather(first));
  }

  private listChildIds(unit: Unit): string[] {
    return [...new Set(unit.flatMap((id) => this.graph.listChildIds(id)))];
  }

  /** Returns the midpoint of a child's parents within `unit`, which groups full siblings. */
  private getParentMidpoint(unit: Unit, childId: string): number {
    const indexes = this.graph.listParentIds(childId).map((id) => unit.indexOf(id));
    return getMean(indexes.filter((index) => index >= 0));
  }

  private collectDescendants(unit: Unit, childIds = this.listChildIds(unit)): Unit[] {
    return this.collectBranches(childIds, (childId) => this.getParentMidpoint(unit, childId));
  }

  /** Returns the branches of the half-siblings whose parents stand to the right of `childId`'s. */
  private collectRightHalfSiblings(unit: Unit, childId: string): Unit[] {
    const midpoint = this.getParentMidpoint(unit, childId);
    const childIds = this.listChildIds(unit).filter(
      (id) => this.getParentMidpoint(unit, id) > midpoint,
    );
    return this.collectDescendants(unit, childIds);
  }

  /** Returns each person's unit, descendants and in-laws: by group, and oldest first within one. */
  private collectBranches(personIds: string[], getGroupIndex = (_: string) => 0): Unit[] {
    return personIds
      .filter((id) => !this.visitedIds.has(id))
      .map((id) => ({
        id,
        group: getGroupIndex(id),
        seniority: this.graph.findYoungerIds(id).size,
      }))
      .sort((first, second) => first.group - second.group || second.seniority - first.seniority)
      .flatMap(({ id }) => (this.visitedIds.has(id) ? [] : this.collectBranch([id])));
  }

  private collectBranch(entryIds: string[]): Unit[] {
    const unit = this.createUnit(entryIds);
    const descendants = this.collectDescendants(unit);
    const inLaws = unit.flatMap((id) => {
      const parentIds = this.listUnvisitedParentIds(id);
      if (parentIds.length > 0) return this.collectBranch(parentIds);
      return id === entryIds[0] ? [] : this.collectBranches(this.graph.listLinkedSiblingIds(id));
    });
    return [unit, ...descendants, ...inLaws];
  }

  /** The first entry's partners alternate right and left; theirs continue outwards. */
  private createUnit([entryId, ...preferredPartnerIds]: string[]): Unit {
    if (!entryId) return [];
    this.visitedIds.add(entryId);
    const chains = this.claimPartners(entryId, preferredPartnerIds).map((id) => this.listChain(id));
    const leftIds = chains.filter((_, index) => index % 2 === 1).flat();
    const rightIds = chains.filter((_, index) => index % 2 === 0).flat();
    return [...leftIds.reverse(), entryId, ...rightIds];
  }

  private listChain(personId: string): string[] {
    return [personId, ...this.claimPartners(personId, []).flatMap((id) => this.listChain(id))];
  }

  /** Partners are current and former spouses and co-parents in the same generation. */
  private claimPartners(personId: string, preferredIds: string[]): string[] {
    const { graph, generations, visitedIds } = this;
    const partnerIds = [
      ...new Set([
        ...preferredIds,
        ...graph.listSpouseIds(personId),
        ...graph.listFormerSpouseIds(personId),
        ...graph.listChildIds(personId).flatMap((childId) => graph.listParentIds(childId)),
      ]),
    ].filter((id) => !visitedIds.has(id) && generations.get(id) === generations.get(personId));
    partnerIds.forEach((id) => visitedIds.add(id));
    return partnerIds;
  }
}

/** Returns the people in `generations` as rows of units, oldest generation first. */
export function orderRows(
  graph: FamilyGraph,
  generations: ReadonlyMap<string, number>,
  originId: string,
): Unit[][] {
  const firstGeneration = Math.min(...generations.values());
  const rowCount = Math.max(...generations.values()) - firstGeneration + 1;
  const rows = Array.from({ length: rowCount }, (): Unit[] => []);
  for (const unit of new UnitOrderer(graph, generations).listUnits(originId)) {
    const generation = generations.get(unit[0] ?? originId) ?? 0;
    rows[generation - firstGeneration]?.push(unit);
  }
  return rows;
}

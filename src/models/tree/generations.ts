import type { FamilyGraph } from '@domain/tree/family-graph';

/**
 * Returns the generation of everyone connected to `originId`: -1 for parents, 1 for children.
 * Where a marriage across generations makes two answers possible, blood relations decide.
 */
export function findGenerations(graph: FamilyGraph, originId: string): Map<string, number> {
  const generations = new Map<string, number>();
  const marriedQueue: [personId: string, generation: number][] = [[originId, 0]];

  for (const marriedEntry of marriedQueue) {
    const bloodQueue = [marriedEntry];
    for (const [personId, generation] of bloodQueue) {
      if (generations.has(personId)) continue;
      generations.set(personId, generation);
      graph.listParentIds(personId).forEach((id) => bloodQueue.push([id, generation - 1]));
      graph.listChildIds(personId).forEach((id) => bloodQueue.push([id, generation + 1]));
      graph.listLinkedSiblingIds(personId).forEach((id) => bloodQueue.push([id, generation]));
      for (const id of [...graph.listSpouseIds(personId), ...graph.listFormerSpouseIds(personId)]) {
        marriedQueue.push([id, generation]);
      }
    }
  }
  return generations;
}

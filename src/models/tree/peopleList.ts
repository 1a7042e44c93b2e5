import { normalizeSearchText } from '../searchText';
import type { Relative } from './familyDirectory';

/** The first and last groups also hold every generation beyond them. */
const GENERATION_GROUPS = [
  'ancestors',
  'grandparents',
  'parents',
  'own',
  'children',
  'descendants',
] as const;
const OWN_GROUP_INDEX = GENERATION_GROUPS.indexOf('own');

export type GenerationGroup = (typeof GENERATION_GROUPS)[number] | 'unlinked';

export type PeopleListItem =
  | { type: 'header'; group: GenerationGroup }
  | { type: 'person'; person: Relative; index: number; groupSize: number };

/** Matches names and terms, in either Chinese script. */
export function filterPeople(people: readonly Relative[], query: string): Relative[] {
  const normalizedQuery = normalizeSearchText(query).trim();
  return people.filter(({ name, term, computedTerm }) =>
    normalizeSearchText(`${name} ${term} ${computedTerm}`).includes(normalizedQuery),
  );
}

function getGenerationGroup(generation: number | undefined): GenerationGroup {
  if (generation === undefined) return 'unlinked';
  return GENERATION_GROUPS[Math.max(generation + OWN_GROUP_INDEX, 0)] ?? 'descendants';
}

/** Returns a header and rows for each generation, oldest first. */
export function groupPeople(
  people: readonly Relative[],
  generations: ReadonlyMap<string, number>,
): PeopleListItem[] {
  return [...GENERATION_GROUPS, 'unlinked' as const].flatMap((group): PeopleListItem[] => {
    const rows = people
      .filter(({ id }) => getGenerationGroup(generations.get(id)) === group)
      .map((person, index, { length }) => ({
        type: 'person' as const,
        person,
        index,
        groupSize: length,
      }));
    return rows.length > 0 ? [{ type: 'header', group }, ...rows] : [];
  });
}

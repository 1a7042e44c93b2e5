import type { Language } from '@domain/fields';
import { FamilyGraph } from '@domain/tree/family-graph';
import type { StepType } from '@domain/tree/kin-path';
import type { AgeOrder, CustomTerm, Member, Person, Relation } from '@src/lib/api/generated';
import { getGenericTerm, getReducedPathTerm } from './addressTerm';
import { findKinships, type FoundKinship } from './kinshipSearch';

/** A person as one viewer knows them. */
export interface Relative extends Person {
  isViewer: boolean;
  isActiveMember: boolean;
  /** Undefined beyond four steps, and for a person who is not linked to the viewer. */
  kinship: FoundKinship | undefined;
  /** The term that the rules give: "Grandma", "Me", or the generic "Relative". */
  computedTerm: string;
  /** The viewer's own term for the person, or else `computedTerm`. */
  term: string;
  /** "Xiulan · Grandma". Just the name for the viewer, and where no term applies. */
  label: string;
  /** For tight spaces: the term where it fits only this person, or else the name. */
  shortLabel: string;
  /** For sentences, as a family speaks of the person: "Mum", "Uncle Guo", "Leo", "伯父". */
  spokenName: string;
}

export interface FamilyRecords {
  people: readonly Person[];
  relations: readonly Relation[];
  ageOrders: readonly AgeOrder[];
  customTerms: readonly CustomTerm[];
  members: readonly Member[];
}

export interface FamilyDirectory {
  /** Named people in the tree: the viewer, then members, then the nearest relatives. */
  people: Relative[];
  /** Includes placeholders and removed relatives. */
  peopleById: ReadonlyMap<string, Relative>;
  peopleByUserId: ReadonlyMap<string, Relative>;
  graph: FamilyGraph<Person>;
  relations: readonly Relation[];
  ageOrders: readonly AgeOrder[];
}

const ENGLISH_TITLE_PATTERN = /^(Grandma|Grandpa|Uncle|Aunt)$/;
const ENGLISH_PARENT_PATTERN = /^(Mum|Dad)$/;

/** In Chinese a spouse and younger generations are called by name, and others by their term. */
function isCalledByChineseTerm({ path }: FoundKinship): boolean {
  const countSteps = (type: StepType) => path.filter(({ step }) => step === type).length;
  return countSteps('spouse') < path.length && countSteps('child') <= countSteps('parent');
}

function getSpokenName(relative: Omit<Relative, 'spokenName'>, language: Language): string {
  const { name, term, computedTerm, shortLabel, isViewer, kinship } = relative;
  if (isViewer) return name;
  if (!name || term !== computedTerm) return shortLabel;
  if (language !== 'en') return kinship && isCalledByChineseTerm(kinship) ? shortLabel : name;
  if (ENGLISH_TITLE_PATTERN.test(term)) return `${term} ${name}`;
  return ENGLISH_PARENT_PATTERN.test(term) ? shortLabel : name;
}

function compareRelatives(first: Relative, second: Relative): number {
  const getDistance = ({ kinship }: Relative) => kinship?.path.length ?? Number.MAX_SAFE_INTEGER;
  return (
    Number(second.isActiveMember) - Number(first.isActiveMember) ||
    getDistance(first) - getDistance(second) ||
    first.colorIndex - second.colorIndex ||
    (first.id < second.id ? -1 : 1)
  );
}

/** Gives everyone in `records` the terms and labels that the person `viewerId` sees. */
export function createFamilyDirectory(
  records: FamilyRecords,
  viewerId: string,
  language: Language,
): FamilyDirectory {
  const { relations, ageOrders } = records;
  const treePeople = records.people.filter(({ isRemoved }) => !isRemoved);
  const graph = new FamilyGraph({ people: treePeople, relations, ageOrders });
  const kinships = findKinships(graph, viewerId);
  const genericTerm = getGenericTerm(language);
  const customTerms = new Map(records.customTerms.map(({ personId, term }) => [personId, term]));
  const memberPersonIds = new Set(
    records.members.filter(({ status }) => status === 'active').map(({ personId }) => personId),
  );

  const entries = records.people.map((person) => {
    const kinship = kinships.get(person.id);
    const computedTerm = kinship ? getReducedPathTerm(kinship, language) : genericTerm;
    return { person, kinship, computedTerm, term: customTerms.get(person.id) ?? computedTerm };
  });
  const termCounts = new Map<string, number>();
  for (const { person, term } of entries) {
    if (!person.isPlaceholder && !person.isRemoved)
      termCounts.set(term, (termCounts.get(term) ?? 0) + 1);
  }

  const relatives = entries.map(({ person, ...terms }): Relative => {
    const { id, name } = person;
    const { term } = terms;
    const isViewer = id === viewerId;
    const hasTerm = term !== genericTerm;
    const isTermUnique = hasTerm && termCounts.get(term) === 1 && !term.includes('/');
    const relative = {
      ...person,
      ...terms,
      isViewer,
      isActiveMember: memberPersonIds.has(id),
      label: name && hasTerm && !isViewer ? `${name} · ${term}` : name || term,
      shortLabel: isTermUnique || !name ? term : name,
    };
    return { ...relative, spokenName: getSpokenName(relative, language) };
  });

  return {
    people: relatives
      .filter(({ isRemoved, isPlaceholder }) => !isRemoved && !isPlaceholder)
      .sort(compareRelatives),
    peopleById: new Map(relatives.map((relative) => [relative.id, relative])),
    // A user who was removed from the tree and joined again has two people; the later entry wins.
    peopleByUserId: new Map(
      [...relatives]
        .sort((first, second) => Number(second.isRemoved) - Number(first.isRemoved))
        .flatMap((relative) => (relative.userId ? [[relative.userId, relative]] : [])),
    ),
    graph,
    relations,
    ageOrders,
  };
}

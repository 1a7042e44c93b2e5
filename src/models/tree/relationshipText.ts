import type { Language } from '@domain/fields';
import { getRelationshipPath, type Relationship } from '@domain/tree/relationship';
import { getAddressTerm, getGenericTerm } from './addressTerm';

/** Returns the term for a relationship as a label: "Daughter", "外婆". */
function formatRelationship(relationship: Relationship, language: Language): string {
  const path = getRelationshipPath(relationship);
  if (path.length === 0) return getGenericTerm(language);
  return getAddressTerm({ viewerGender: 'unknown', path }, language);
}

/** Returns the term for use inside a sentence: "You are Mei's daughter". */
export function formatRelationshipInSentence(
  relationship: Relationship,
  language: Language,
): string {
  return formatRelationship(relationship, language).toLowerCase();
}

import { createAccountCases, createMembershipCases } from './account-cases.ts';
import type { Operation } from './api-description.ts';
import {
  createAlbumCases,
  createChatCases,
  createLedgerCases,
  createMemoCases,
  createTreeCases,
} from './content-cases.ts';
import type { OperationFixture } from './operation-fixture.ts';

const CASE_TABLES = [
  createAccountCases,
  createAlbumCases,
  createChatCases,
  createLedgerCases,
  createMembershipCases,
  createMemoCases,
  createTreeCases,
];

/** Throws for an operation without a case, so that a new one fails the tests until it has one. */
export function listCases(fixture: OperationFixture, { name, pathTemplate }: Operation) {
  const cases = CASE_TABLES.flatMap((createTable) => createTable(fixture)[name] ?? []);
  if (cases.length === 0) throw new Error(`Add a case for ${name} in test/support/operations/`);
  const defaultPath = pathTemplate.includes('{spaceId}') ? { spaceId: fixture.spaceId } : {};
  return cases.map(({ actor = 'author', path, query, body, form, ...rules }) => ({
    ...rules,
    user: fixture.actors[actor],
    request: { path: { ...defaultPath, ...path }, query, body, form },
  }));
}

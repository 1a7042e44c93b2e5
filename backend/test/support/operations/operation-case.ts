import type { ActorName, OperationFixture } from './operation-fixture.ts';
import type { OperationRequest } from './operation-request.ts';

/** A valid request with every optional field. `path.spaceId` defaults to the fixture's space. */
export interface OperationCase extends OperationRequest {
  /** Someone entitled to the request. The default is `author`. */
  actor?: ActorName;
  /** Members who lack the role, the ownership or the visibility that the request needs. */
  deniedActors?: ActorName[];
  /** The request concerns only the caller's own account, so any signed-in user may send it. */
  isSelfService?: boolean;
  /** The fields in which an ID from another space is dropped, and the rest of the request applied. */
  ignoredIdFields?: string[];
}

/** Cases by operation name. */
export type CaseTable = Record<string, OperationCase | OperationCase[]>;
export type CreateCaseTable = (fixture: OperationFixture) => CaseTable;

/** Admins have no bypass, so a private record is hidden from every role. */
export const OTHER_MEMBERS: ActorName[] = ['creator', 'admin', 'bystander'];
export const ADMIN_ONLY: OperationCase = { actor: 'admin', deniedActors: ['author', 'bystander'] };

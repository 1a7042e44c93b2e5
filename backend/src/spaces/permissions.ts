import { hasAdminPowers } from '../domain/spaces.ts';
import { ApiError } from '../errors/api-error.ts';
import type { MemberContext } from '../http/request-context.ts';

/** Forbidden and missing both answer NOT_FOUND, so that a refusal reveals nothing. */
export function assertPermitted(isPermitted: boolean, { userId, spaceId }: MemberContext): void {
  if (!isPermitted) {
    throw new ApiError(
      'NOT_FOUND',
      `The resource was not found for userId ${userId} in spaceId ${spaceId}`,
    );
  }
}

export function assertAdmin(member: MemberContext): void {
  assertPermitted(hasAdminPowers(member.role), member);
}

export function assertCreator(member: MemberContext): void {
  assertPermitted(member.role === 'creator', member);
}

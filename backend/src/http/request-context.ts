import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { Role } from '../domain/spaces.ts';
import { ApiError } from '../errors/api-error.ts';

export interface UserContext {
  userId: string;
  /** Identifies one sign-in, and so one device. */
  sessionId: string;
}

export interface WriteContext extends UserContext {
  spaceId: string;
  idempotencyKey?: string;
}

export interface MemberContext extends WriteContext {
  role: Role;
  personId: string;
}

export const idempotencyKeySchema = z.string().regex(/^[\x21-\x7e]{1,128}$/);

/** `AuthGuard` sets `user`, and `member` on routes with a `spaceId` parameter. */
export type AuthenticatedRequest = FastifyRequest<{ Params: { spaceId?: string } }> & {
  user?: UserContext;
  member?: MemberContext;
};

function getRequest(context: ExecutionContext): AuthenticatedRequest {
  return context.switchToHttp().getRequest<AuthenticatedRequest>();
}

/** Injects the `UserContext` of the signed-in caller. */
export const CurrentUser = createParamDecorator((_data, context) => getRequest(context).user);

/** Injects the caller's `MemberContext` in the space of the route's `spaceId`. */
export const CurrentMember = createParamDecorator((_data, context) => {
  const { member, headers } = getRequest(context);
  const key = idempotencyKeySchema.optional().safeParse(headers['idempotency-key']);
  if (!key.success) {
    throw new ApiError(
      'INVALID_INPUT',
      'Idempotency-Key must be 1 to 128 printable ASCII characters',
    );
  }
  return { ...member, idempotencyKey: key.data };
});

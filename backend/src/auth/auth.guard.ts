import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';

import { idSchema } from '../domain/fields.ts';
import { ApiError } from '../errors/api-error.ts';
import type { AuthenticatedRequest } from '../http/request-context.ts';
import { IS_PUBLIC } from '../http/route-decorators.ts';
import { SessionsService } from './sessions.service.ts';

/** Requires a live sign-in on every HTTP route, and active membership on those with `:spaceId`. */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    // Socket commands are authenticated by `SocketRegistry.getUser`.
    if (context.getType() === 'ws' || this.reflector.get(IS_PUBLIC, context.getHandler()))
      return true;

    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const accessToken = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    const spaceId = idSchema.optional().catch(undefined).parse(request.params.spaceId);
    const { user, membership } = await this.sessions.authenticateToken(accessToken, spaceId);
    request.user = user;
    if (request.params.spaceId === undefined) return true;

    if (!spaceId || !membership)
      throw new ApiError('NOT_FOUND', `spaceId ${spaceId} was not found`);
    request.member = { ...user, ...membership, spaceId };
    return true;
  }
}

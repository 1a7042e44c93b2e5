import { Catch, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { FastifyReply } from 'fastify';

import { toApiError } from './to-api-error.ts';

export function sendError(reply: FastifyReply, thrown: unknown): void {
  const { status, code, message } = toApiError(thrown);
  void reply.status(status).send({ code, message });
}

@Catch()
export class HttpErrorFilter implements ExceptionFilter {
  catch(thrown: unknown, host: ArgumentsHost): void {
    sendError(host.switchToHttp().getResponse<FastifyReply>(), thrown);
  }
}

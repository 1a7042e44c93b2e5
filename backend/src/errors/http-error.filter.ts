import { Catch, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { FastifyReply } from 'fastify';

import { toApiError } from './to-api-error.ts';

@Catch()
export class HttpErrorFilter implements ExceptionFilter {
  catch(thrown: unknown, host: ArgumentsHost): void {
    const { status, code, message } = toApiError(thrown);
    void host.switchToHttp().getResponse<FastifyReply>().status(status).send({ code, message });
  }
}

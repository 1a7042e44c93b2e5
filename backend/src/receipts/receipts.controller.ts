import { Controller, Post, Req, Res } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { currencySchema } from '../domain/ledger.ts';
import { MAX_PHOTO_BYTES } from '../domain/media-limits.ts';
import { ApiError } from '../errors/api-error.ts';
import { CurrentUser, type UserContext } from '../http/request-context.ts';
import { BINARY_SCHEMA, Returns } from '../http/route-decorators.ts';
import { receiveUpload } from '../media/receive-upload.ts';
import { TemporaryDirectories } from '../media/temporary-directories.ts';
import { RateLimiter, type RateLimit } from '../rate-limit/rate-limiter.ts';
import { ReceiptsService } from './receipts.service.ts';

const READING_LIMIT: RateLimit = { name: 'receiptReading', requestsPerHour: 100 };
const FORM_SCHEMA = {
  type: 'object',
  required: ['currency', 'file'],
  properties: { currency: { type: 'string' }, file: BINARY_SCHEMA },
};
const readingSchema = z
  .object({ amountText: z.string().nullable() })
  .meta({ id: 'ReceiptReading' });

@Controller('receipts')
export class ReceiptsController {
  constructor(
    private readonly directories: TemporaryDirectories,
    private readonly rateLimiter: RateLimiter,
    private readonly receipts: ReceiptsService,
  ) {}

  /** The photo is deleted once it has been read. A client that disconnects cancels the reading. */
  @Post('read')
  @ApiConsumes('multipart/form-data')
  @ApiBody({ schema: FORM_SCHEMA })
  @Returns(readingSchema)
  async readReceipt(
    @CurrentUser() user: UserContext,
    @Req() request: FastifyRequest,
    @Res({ passthrough: true }) reply: FastifyReply,
  ) {
    const cancellation = new AbortController();
    reply.raw.once('close', () => cancellation.abort());
    await this.rateLimiter.countRequest(READING_LIMIT, user.userId);
    return this.directories.runInDirectory(async (directory) => {
      const { fields, filePath } = await receiveUpload(request, directory, MAX_PHOTO_BYTES);
      const { data: currency } = currencySchema.safeParse(fields.currency);
      if (!currency) throw new ApiError('INVALID_INPUT', 'Part currency must be an ISO 4217 code');
      return {
        amountText: await this.receipts.readAmount(filePath, currency, cancellation.signal),
      };
    });
  }
}

import { applyDecorators, Controller, Get, Post, Req, Res } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiOkResponse, ApiProduces, ApiResponse } from '@nestjs/swagger';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { Database } from '../db/database.ts';
import type { MediaRow } from '../db/schema/media.ts';
import { MAX_RECORDING_BYTES } from '../domain/media-limits.ts';
import { ApiError, requireFound } from '../errors/api-error.ts';
import { CurrentUser, type UserContext } from '../http/request-context.ts';
import { BINARY_SCHEMA, IdParam, Returns } from '../http/route-decorators.ts';
import { parseByteRange } from './byte-range.ts';
import { findReadableMedia, getThumbnailKey } from './media.repository.ts';
import { mediaSummarySchema, uploadFieldsSchema } from './media.schemas.ts';
import { receiveUpload } from './receive-upload.ts';
import { MediaStore } from './store/media-store.ts';
import { TemporaryDirectories } from './temporary-directories.ts';
import { UploadsService } from './uploads.service.ts';

const UPLOAD_FORM_SCHEMA = {
  type: 'object',
  required: ['id', 'spaceId', 'file'],
  properties: {
    id: { type: 'string', format: 'uuid' },
    spaceId: { type: 'string', format: 'uuid' },
    thumbnail: { type: 'string', format: 'byte', description: 'A frame of a video, as JPEG.' },
    file: BINARY_SCHEMA,
  },
};

/** A stored file never changes, so the reader's own device may keep it. */
const FILE_HEADERS = {
  'accept-ranges': 'bytes',
  'cache-control': 'private, max-age=31536000, immutable',
  'x-content-type-options': 'nosniff',
};

function ReturnsFile(mimeType: string) {
  return applyDecorators(
    ApiProduces(mimeType),
    ApiOkResponse({ schema: BINARY_SCHEMA }),
    ApiResponse({
      status: 206,
      description: 'The part that `Range` names.',
      schema: BINARY_SCHEMA,
    }),
  );
}

@Controller('media')
export class MediaController {
  constructor(
    private readonly database: Database,
    private readonly directories: TemporaryDirectories,
    private readonly store: MediaStore,
    private readonly uploads: UploadsService,
  ) {}

  @Post()
  @ApiConsumes('multipart/form-data')
  @ApiBody({ schema: UPLOAD_FORM_SCHEMA })
  @Returns(mediaSummarySchema)
  uploadMedia(@CurrentUser() user: UserContext, @Req() request: FastifyRequest) {
    return this.directories.runInDirectory(async (directory) => {
      const { fields, filePath } = await receiveUpload(request, directory, MAX_RECORDING_BYTES);
      const { data: form } = uploadFieldsSchema.safeParse(fields);
      if (!form) throw new ApiError('INVALID_INPUT', 'Parts id and spaceId must be UUIDs');
      return this.uploads.saveUpload(
        { id: form.id, spaceId: form.spaceId, uploaderId: user.userId },
        { filePath, thumbnail: form.thumbnail ? Buffer.from(form.thumbnail, 'base64') : null },
      );
    });
  }

  @Get(':id')
  @ReturnsFile('application/octet-stream')
  async downloadMedia(
    @CurrentUser() user: UserContext,
    @IdParam('id') id: string,
    @Res() reply: FastifyReply,
  ) {
    return this.sendObject(reply, await this.getReadableMedia(user, id));
  }

  @Get(':id/thumbnail')
  @ReturnsFile('image/jpeg')
  async downloadThumbnail(
    @CurrentUser() user: UserContext,
    @IdParam('id') id: string,
    @Res() reply: FastifyReply,
  ) {
    const { objectKey, thumbnailByteCount } = await this.getReadableMedia(user, id);
    return this.sendObject(reply, {
      objectKey: getThumbnailKey(objectKey),
      mimeType: 'image/jpeg',
      byteCount: requireFound(thumbnailByteCount, `The thumbnail of mediaId ${id}`),
    });
  }

  private async getReadableMedia({ userId }: UserContext, id: string) {
    return requireFound(await findReadableMedia(this.database.db, userId, id), `mediaId ${id}`);
  }

  private async sendObject(
    reply: FastifyReply,
    { objectKey, mimeType, byteCount }: Pick<MediaRow, 'objectKey' | 'mimeType' | 'byteCount'>,
  ) {
    const range = parseByteRange(reply.request.headers.range, byteCount);
    if (range === 'unsatisfiable') {
      return reply.status(416).header('content-range', `bytes */${byteCount}`).send();
    }

    const stream = requireFound(
      await this.store.readObject(objectKey, range ?? undefined),
      'The stored object',
    );
    if (range) {
      reply.status(206).header('content-range', `bytes ${range.start}-${range.end}/${byteCount}`);
    }
    return reply
      .headers({ ...FILE_HEADERS, 'content-type': mimeType })
      .header('content-length', range ? range.end - range.start + 1 : byteCount)
      .send(stream);
  }
}

import { Controller, Delete, Get, Post, Req, Res } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiOkResponse, ApiProduces } from '@nestjs/swagger';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { MAX_PHOTO_BYTES } from '../domain/media-limits.ts';
import { CurrentUser, type UserContext } from '../http/request-context.ts';
import { BINARY_SCHEMA, IdParam, ReturnsNoContent } from '../http/route-decorators.ts';
import { receiveUpload } from '../media/receive-upload.ts';
import { TemporaryDirectories } from '../media/temporary-directories.ts';
import { ProfilePhotosService } from './profile-photos.service.ts';

@Controller('profile-photos')
export class ProfilePhotosController {
  constructor(
    private readonly directories: TemporaryDirectories,
    private readonly photos: ProfilePhotosService,
  ) {}

  /** Replaces the caller's photo. */
  @Post()
  @ApiConsumes('multipart/form-data')
  @ApiBody({ schema: { type: 'object', required: ['file'], properties: { file: BINARY_SCHEMA } } })
  @ReturnsNoContent()
  uploadProfilePhoto(@CurrentUser() user: UserContext, @Req() request: FastifyRequest) {
    return this.directories.runInDirectory(async (directory) => {
      const { filePath } = await receiveUpload(request, directory, MAX_PHOTO_BYTES);
      await this.photos.savePhoto(user.userId, filePath);
    });
  }

  @Delete()
  @ReturnsNoContent()
  deleteProfilePhoto(@CurrentUser() user: UserContext) {
    return this.photos.setPhotoId(user.userId, null);
  }

  @Get(':id')
  @ApiProduces('image/jpeg')
  @ApiOkResponse({ schema: BINARY_SCHEMA })
  async downloadProfilePhoto(
    @CurrentUser() user: UserContext,
    @IdParam('id') id: string,
    @Res() reply: FastifyReply,
  ) {
    const stream = await this.photos.readPhoto(user.userId, id);
    return reply
      .headers({
        'cache-control': 'private, max-age=31536000, immutable',
        'content-type': 'image/jpeg',
      })
      .send(stream);
  }
}

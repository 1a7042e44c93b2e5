import { Module } from '@nestjs/common';

import { MediaModule } from '../media/media.module.ts';
import { AlbumCleanup } from './album-cleanup.ts';
import { AlbumController } from './album.controller.ts';
import { AlbumService } from './album.service.ts';

@Module({
  imports: [MediaModule],
  controllers: [AlbumController],
  providers: [AlbumCleanup, AlbumService],
})
export class AlbumModule {}

import { Module } from '@nestjs/common';

import { ServerConfig } from '../config/server-config.ts';
import { MediaCleanup } from './media-cleanup.ts';
import { MediaController } from './media.controller.ts';
import { DiskMediaStore } from './store/disk-media-store.ts';
import { MediaStore } from './store/media-store.ts';
import { S3MediaStore } from './store/s3-media-store.ts';
import { TemporaryDirectories } from './temporary-directories.ts';
import { UploadsService } from './uploads.service.ts';

function createMediaStore({ settings }: ServerConfig): MediaStore {
  if (!settings.S3_BUCKET_URL) return new DiskMediaStore(settings.MEDIA_DIRECTORY);
  return new S3MediaStore({
    bucketUrl: settings.S3_BUCKET_URL,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    region: settings.S3_REGION,
  });
}

@Module({
  controllers: [MediaController],
  providers: [
    { provide: MediaStore, useFactory: createMediaStore, inject: [ServerConfig] },
    MediaCleanup,
    TemporaryDirectories,
    UploadsService,
  ],
  exports: [MediaStore, TemporaryDirectories, UploadsService],
})
export class MediaModule {}

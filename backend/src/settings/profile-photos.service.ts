import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';

import { Injectable, type OnModuleInit } from '@nestjs/common';
import sharp from 'sharp';

import { getUser, lockUser, updateUser } from '../accounts/users.repository.ts';
import { Database } from '../db/database.ts';
import { ApiError, requireFound } from '../errors/api-error.ts';
import { signalUser } from '../events/server-events.ts';
import { processUpload } from '../media/processing/process-upload.ts';
import { MediaStore } from '../media/store/media-store.ts';
import { MembershipHooks } from '../spaces/membership-hooks.ts';
import { findActiveMembership } from '../spaces/memberships.repository.ts';
import { listUserSpaces } from '../spaces/spaces.repository.ts';
import { SpaceWriter } from '../sync/space-writer.ts';
import {
  canReadPhoto,
  enqueuePhotoDeletion,
  getPhotoKey,
  publishPhotoId,
} from './profile-photos.repository.ts';

const PHOTO_SIZE = 384;

/** A profile photo belongs to the account, so it needs no space and counts against no plan. */
@Injectable()
export class ProfilePhotosService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly hooks: MembershipHooks,
    private readonly store: MediaStore,
    private readonly writer: SpaceWriter,
  ) {}

  onModuleInit(): void {
    this.hooks.registerHook('memberJoined', async (write, userId) =>
      publishPhotoId(write, userId, (await getUser(write.db, userId)).photoId),
    );
    this.hooks.registerHook('memberLeft', (write, userId) => publishPhotoId(write, userId, null));
  }

  /** Stores a square crop of the photo at `filePath`, without its metadata. */
  async savePhoto(userId: string, filePath: string): Promise<void> {
    const upload = await processUpload({ filePath, thumbnail: null }, 'UTC');
    if (upload.kind !== 'photo')
      throw new ApiError('MEDIA_UNSUPPORTED', `file has kind ${upload.kind}`);
    const data = await sharp(upload.filePath)
      .resize(PHOTO_SIZE, PHOTO_SIZE, { position: sharp.strategy.attention })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
    const photoId = randomUUID();
    await this.store.writeObject(getPhotoKey(photoId), Readable.from(data), data.length);
    try {
      await this.setPhotoId(userId, photoId);
    } catch (error) {
      await this.store.deleteObject(getPhotoKey(photoId));
      throw error;
    }
  }

  setPhotoId(userId: string, photoId: string | null): Promise<void> {
    return this.writer.runTransaction(async (db, lockSpace) => {
      await enqueuePhotoDeletion(db, (await lockUser(db, userId)).photoId);
      await updateUser(db, userId, { photoId });
      await signalUser(db, userId, 'account.changed');
      for (const { space } of await listUserSpaces(db, userId)) {
        const write = await lockSpace(space.id);
        if (await findActiveMembership(db, space.id, userId))
          await publishPhotoId(write, userId, photoId);
      }
    });
  }

  async readPhoto(userId: string, photoId: string): Promise<Readable> {
    const isReadable = await canReadPhoto(this.database.db, userId, photoId);
    return requireFound(
      isReadable ? await this.store.readObject(getPhotoKey(photoId)) : null,
      `photoId ${photoId}`,
    );
  }
}

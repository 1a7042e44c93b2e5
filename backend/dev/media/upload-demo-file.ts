import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { TemporaryDirectories } from '../../src/media/temporary-directories.ts';
import { UploadsService } from '../../src/media/uploads.service.ts';
import type { DemoFamily, DemoMemberKey } from '../demo/demo-family.ts';

/** Uploads `content` as a member of the demo family, and returns the media ID to attach. */
export function uploadDemoFile(
  family: DemoFamily,
  uploader: DemoMemberKey,
  content: Buffer,
  thumbnail: Buffer | null = null,
): Promise<string> {
  return uploadFile(family, family.members[uploader], content, thumbnail);
}

export function uploadFile(
  services: Pick<DemoFamily, 'getService'>,
  { spaceId, userId }: { spaceId: string; userId: string },
  content: Buffer,
  thumbnail: Buffer | null = null,
): Promise<string> {
  return services.getService(TemporaryDirectories).runInDirectory(async (directory) => {
    const filePath = path.join(directory, 'upload');
    await writeFile(filePath, content);
    const identity = { id: randomUUID(), spaceId, uploaderId: userId };
    await services.getService(UploadsService).saveUpload(identity, { filePath, thumbnail });
    return identity.id;
  });
}

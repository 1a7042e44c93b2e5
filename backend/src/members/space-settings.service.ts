import { Injectable } from '@nestjs/common';

import { insertAuditEntry } from '../audit/audit.repository.ts';
import type { WriteContext } from '../http/request-context.ts';
import { attachMedia } from '../media/media-references.ts';
import { assertAdmin } from '../spaces/permissions.ts';
import { generateInviteCode } from '../spaces/spaces.repository.ts';
import type { MemberWrite } from '../sync/space-write.ts';
import { SpaceWriter } from '../sync/space-writer.ts';
import type { SpaceChanges } from './members.schemas.ts';

@Injectable()
export class SpaceSettingsService {
  constructor(private readonly writer: SpaceWriter) {}

  updateSpace(context: WriteContext, { name, currency, cover }: SpaceChanges) {
    return this.writer.applyWrite(context, async (write) => {
      assertAdmin(write.member);
      if (name && name !== write.space.name) {
        await write.updateSpace({ name });
        await insertAuditEntry(write, 'spaceRenamed', null, { name });
      }
      if (currency && currency !== write.space.currency) {
        await write.updateSpace({ currency });
        await insertAuditEntry(write, 'currencyChanged', null, { currency });
      }
      if (cover) await changeCover(write, cover);
      return write.space.id;
    });
  }

  /** The old code and its QR codes stop working. Links and waiting requests are unaffected. */
  replaceInviteCode(context: WriteContext) {
    return this.writer.applyWrite(context, async (write) => {
      assertAdmin(write.member);
      await write.updateSpace({ inviteCode: generateInviteCode() });
      await insertAuditEntry(write, 'inviteCodeReplaced');
      return write.space.id;
    });
  }
}

async function changeCover(write: MemberWrite, cover: NonNullable<SpaceChanges['cover']>) {
  const { id, coverPreset } = write.space;
  const isPhoto = 'photoId' in cover;
  const coverPhoto = await attachMedia(
    write,
    { type: 'space', id },
    isPhoto ? cover.photoId : null,
  );
  await write.updateSpace({ coverPhoto, coverPreset: isPhoto ? coverPreset : cover.preset });
  await insertAuditEntry(write, 'coverChanged');
}

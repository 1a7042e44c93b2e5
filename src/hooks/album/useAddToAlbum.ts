import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@src/adapters/AdaptersContext';
import { useSession } from '@src/hooks/auth/useSession';
import { usePickMedia } from '@src/hooks/media/usePickMedia';
import { useSpaceId } from '@src/hooks/spaces/useSpaceId';
import { useEnqueueMutation } from '@src/hooks/sync/useOutbox';
import { buildAddItemMutation } from '@src/lib/media/albumMutations';
import type { Attachment } from '@src/lib/media/attachments';
import { toTakenLocal } from '@src/models/album/takenLocal';
import { listKnownChecksums } from '@src/store/album/albumQueries';
import { RecordReader } from '@src/store/recordReader';
import { showSnackbar } from '@src/ui';

const SELECTION_LIMIT = 100;

/** Picks photos and videos, and queues those that the album does not have yet. */
export function useAddToAlbum() {
  const { t } = useTranslation('album');
  const { files } = useAdapters();
  const { database, userId } = useSession();
  const spaceId = useSpaceId();
  const enqueueMutation = useEnqueueMutation();
  const { pickFromLibrary, isPreparing } = usePickMedia();

  /** Resolves with the number of items queued. */
  async function addFromLibrary(): Promise<number> {
    const attachments = await pickFromLibrary({
      allowsVideos: true,
      selectionLimit: SELECTION_LIMIT,
    });
    if (attachments.length === 0) return 0;

    const checksums = attachments.map((attachment) => attachment.checksum);
    const knownChecksums = new Set(
      await listKnownChecksums(new RecordReader(database, spaceId), checksums),
    );
    const newAttachments: Attachment[] = [];
    for (const attachment of attachments) {
      if (knownChecksums.has(attachment.checksum)) await files.deleteAttachment(attachment.id);
      else newAttachments.push(attachment);
      knownChecksums.add(attachment.checksum);
    }

    const item = { adderId: userId, takenLocal: toTakenLocal(new Date()), sourceMessageId: null };
    await enqueueMutation(
      ...newAttachments.map((media) => buildAddItemMutation({ ...item, id: randomUUID(), media })),
    );
    const duplicateCount = attachments.length - newAttachments.length;
    if (duplicateCount > 0)
      showSnackbar({ message: t('upload.duplicates', { count: duplicateCount }) });
    return newAttachments.length;
  }

  return { addFromLibrary, isPreparing };
}

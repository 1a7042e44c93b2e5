import { useSession } from '@src/hooks/auth/useSession';
import { useEnqueueMutation } from '@src/hooks/sync/useOutbox';
import { useRecord } from '@src/hooks/sync/useRecords';
import type { MediaSummary } from '@src/lib/api/generated';
import { buildAddItemMutation } from '@src/lib/media/albumMutations';
import { toTakenLocal } from '@src/models/album/takenLocal';

interface SavableMessage {
  id: string;
  media: MediaSummary | null;
  sentAt: string;
}

/** The item takes the message's ID, so two members who save one message make one item. */
export function useSaveToAlbum({ id, media, sentAt }: SavableMessage) {
  const { userId } = useSession();
  const enqueueMutation = useEnqueueMutation();
  const { data: item } = useRecord('albumItem', id, { isEnabled: media !== null });

  async function saveToAlbum(): Promise<void> {
    if (!media) return;
    const takenLocal = toTakenLocal(sentAt);
    await enqueueMutation(
      buildAddItemMutation({ id, adderId: userId, media, takenLocal, sourceMessageId: id }),
    );
  }

  return { isSaved: item?.deletedAt === null, saveToAlbum };
}

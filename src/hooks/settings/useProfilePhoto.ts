import { useMutation } from '@tanstack/react-query';

import { useAdapters } from '@src/adapters/AdaptersContext';
import { useSession } from '@src/hooks/auth/useSession';
import { showErrorSnackbar } from '@src/hooks/showErrorSnackbar';
import { readUploadResponse } from '@src/lib/api/uploadResponse';

/** Replaces the profile photo with a picked attachment, given by its ID. Null removes the photo. */
export function useProfilePhoto() {
  const { files } = useAdapters();
  const { api, sync } = useSession();

  async function uploadPhoto(attachmentId: string): Promise<void> {
    const uri = await files.findAttachmentUri(attachmentId, 'original');
    if (!uri) throw new Error(`attachmentId ${attachmentId} has no local file`);
    await api.runAuthorized(async (headers) => {
      const url = `${api.apiUrl}/profile-photos`;
      await readUploadResponse(
        files.uploadFile(uri, { url, headers, fields: {}, onProgress: () => undefined }),
      );
    });
  }

  return useMutation({
    async mutationFn(attachmentId: string | null) {
      if (attachmentId)
        await uploadPhoto(attachmentId).finally(() => files.deleteAttachment(attachmentId));
      else await api.sendRequest('deleteProfilePhoto');
      await sync.pullAccount();
    },
    onError: showErrorSnackbar,
  });
}

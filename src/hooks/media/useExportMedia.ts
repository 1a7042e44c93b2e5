import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@src/adapters/AdaptersContext';
import { useSession } from '@src/hooks/auth/useSession';
import { createMediaSource, type MediaReference } from '@src/lib/media/mediaSource';
import { showSnackbar } from '@src/ui';

import { showSettingsDialog } from './showSettingsDialog';

const EXTENSIONS: Record<string, string> = { jpeg: 'jpg', quicktime: 'mov' };

function getFileName(mediaId: string, mimeType: string): string {
  const subtype = mimeType.slice(mimeType.indexOf('/') + 1);
  return `Kinyard-${mediaId.slice(0, 8)}.${EXTENSIONS[subtype] ?? subtype}`;
}

/** Shares a photo or video with another app, or saves it to the phone's library. */
export function useExportMedia({ id, mimeType = 'image/jpeg' }: MediaReference) {
  const { t } = useTranslation('media');
  const { files, sharing } = useAdapters();
  const { api, tokens } = useSession();
  const onError = () => showSnackbar({ message: t('viewer.downloadFailed') });

  /** Always the server's copy: a queued local file may still hold its location. */
  async function downloadMedia(): Promise<string> {
    const source = createMediaSource(api.apiUrl, await tokens.getAccessToken(), id, 'original');
    return files.downloadFile(source, getFileName(id, mimeType));
  }

  const share = useMutation({
    mutationFn: async () => sharing.shareFile(await downloadMedia(), mimeType),
    onError,
  });
  const save = useMutation({
    mutationFn: async () => sharing.saveToLibrary(await downloadMedia()),
    onSuccess: (outcome) => {
      if (outcome === 'saved') showSnackbar({ message: t('viewer.saved') });
      if (outcome === 'denied') void showSettingsDialog('libraryDenied');
    },
    onError,
  });
  return {
    shareMedia: () => share.mutate(),
    isSharing: share.isPending,
    saveMedia: () => save.mutate(),
    isSaving: save.isPending,
  };
}

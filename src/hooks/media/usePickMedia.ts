import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  MAX_PHOTO_BYTES,
  MAX_RECORDING_BYTES,
  MAX_RECORDING_DURATION_MS,
} from '@domain/media-limits';
import { useAdapters } from '@src/adapters/AdaptersContext';
import type { LibraryOptions, PickedMedia } from '@src/adapters/mediaPicker';
import { useSession } from '@src/hooks/auth/useSession';
import { useFormat } from '@src/i18n';
import { createAttachment, trackAttachments, type Attachment } from '@src/lib/media/attachments';
import { showConfirmDialog, showSnackbar } from '@src/ui';

import { showSettingsDialog } from './showSettingsDialog';

const isTooLong = (file: PickedMedia) => (file.durationMs ?? 0) > MAX_RECORDING_DURATION_MS;

/**
 * Turns picked or captured files into outbox attachments. Each function resolves with the usable
 * ones, none when cancelled, after telling the user about any that were not.
 */
export function usePickMedia() {
  const { t } = useTranslation(['media', 'common']);
  const { formatBytes } = useFormat();
  const { files, mediaPicker } = useAdapters();
  const { database } = useSession();
  const [isPreparing, setIsPreparing] = useState(false);
  const noticeButtons = { confirmLabel: t('common:actions.ok'), cancelLabel: null };

  /** Offers the system's trimmer where there is one, and returns the trimmed video. */
  async function replaceLongVideos(count: number): Promise<PickedMedia[]> {
    const title = t('tooLong.title', { count });
    if (!mediaPicker.pickTrimmedVideo) {
      await showConfirmDialog({ title, message: t('tooLong.message'), ...noticeButtons });
      return [];
    }
    const message = t('tooLong.trimMessage');
    const shouldTrim = await showConfirmDialog({ title, message, confirmLabel: t('tooLong.trim') });
    return shouldTrim ? mediaPicker.pickTrimmedVideo() : [];
  }

  async function createAttachments(pickedFiles: PickedMedia[]): Promise<Attachment[]> {
    const longCount = pickedFiles.filter(isTooLong).length;
    const usableFiles = pickedFiles
      .filter((file) => !isTooLong(file))
      .concat(longCount > 0 ? await replaceLongVideos(longCount) : []);

    const attachments: Attachment[] = [];
    for (const file of usableFiles) {
      const attachment = await createAttachment({ files, mediaPicker }, file);
      if (!attachment) continue;
      attachments.push(attachment);
      await trackAttachments(database, files, attachment.id);
    }

    if (attachments.length < usableFiles.length) {
      void showConfirmDialog({
        title: t('tooLarge.title', { count: usableFiles.length - attachments.length }),
        message: t('tooLarge.message', {
          photoSize: formatBytes(MAX_PHOTO_BYTES),
          videoSize: formatBytes(MAX_RECORDING_BYTES),
        }),
        ...noticeButtons,
      });
    }
    return attachments;
  }

  async function prepareSelection(
    selection: Promise<PickedMedia[] | 'denied'>,
  ): Promise<Attachment[]> {
    try {
      const pickedFiles = await selection;
      if (pickedFiles === 'denied') {
        void showSettingsDialog('cameraDenied');
        return [];
      }
      setIsPreparing(true);
      return await createAttachments(pickedFiles);
    } catch {
      showSnackbar({ message: t('pickFailed') });
      return [];
    } finally {
      setIsPreparing(false);
    }
  }

  return {
    /** True while files are being copied. */
    isPreparing,
    /** One photo by default. */
    pickFromLibrary: (options: Partial<LibraryOptions> = {}) =>
      prepareSelection(
        mediaPicker.pickFromLibrary({ allowsVideos: false, selectionLimit: 1, ...options }),
      ),
    takePhoto: () => prepareSelection(mediaPicker.takePhoto()),
    /** For a file from the app's own camera or microphone. */
    attachFile: (file: PickedMedia) => prepareSelection(Promise.resolve([file])),
  };
}

import type { MediaRow } from '../../db/schema/media.ts';
import { getDatePart } from '../../domain/local-date.ts';

const EXTENSIONS: Record<string, string> = {
  'image/jpeg': 'jpg',
  'video/quicktime': 'mov',
  'audio/mp4': 'm4a',
};

/** The number keeps names distinct, and clear of `..` and of Windows device names such as `CON`. */
export function getSpaceDirectoryName(spaceName: string, index: number): string {
  const portableName = spaceName.replace(/[\p{Cc}<>:"/\\|?*]/gu, '_');
  return `${index + 1} ${portableName}`.replace(/[. ]+$/, '');
}

/** Starts with the capture date, where known, so that a file browser sorts by it. */
export function getMediaFileName({
  id,
  mimeType,
  capturedLocal,
}: Pick<MediaRow, 'id' | 'mimeType' | 'capturedLocal'>): string {
  const extension = EXTENSIONS[mimeType] ?? mimeType.replace(/^.*\/(x-)?/, '');
  return `${capturedLocal ? `${getDatePart(capturedLocal)}_` : ''}${id}.${extension}`;
}

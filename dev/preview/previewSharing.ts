import type { Sharing } from '@src/adapters/sharing';

/** Reads the file name that `previewFiles` puts in the fragment of `uri`. */
function downloadFile(uri: string): void {
  const [blobUrl = uri, fileName = ''] = uri.split('#');
  const link = document.createElement('a');
  link.href = blobUrl;
  link.download = decodeURIComponent(fileName);
  link.click();
}

/** A desktop browser has no share sheet: text goes to the clipboard, and files are downloaded. */
export const previewSharing: Sharing = {
  shareText: (text) => navigator.clipboard.writeText(text),

  shareFile: async (uri) => downloadFile(uri),

  async saveToLibrary(uri) {
    downloadFile(uri);
    return 'saved';
  },
};

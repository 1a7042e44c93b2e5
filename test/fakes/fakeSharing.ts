import type { Sharing } from '@src/adapters/sharing';

/** Records what the app hands to other apps. */
export class FakeSharing implements Sharing {
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: { uri: string; mimeType: string }[] = [];
  readonly savedUris: string[] = [];
  isLibraryDenied = false;

  async shareText(text: string) {
    this.sharedTexts.push(text);
  }

  async shareFile(uri: string, mimeType: string) {
    this.sharedFiles.push({ uri, mimeType });
  }

  async saveToLibrary(uri: string) {
    if (this.isLibraryDenied) return 'denied';
    this.savedUris.push(uri);
    return 'saved';
  }
}

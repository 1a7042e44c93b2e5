/** Hands text and local files to other apps. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(uri: string, mimeType: string): Promise<void>;
  /**
   * Adds a photo or video to the device's library, asking for permission at first use. Where the
   * library is not writable, opens the share sheet instead.
   */
  saveToLibrary(uri: string): Promise<'saved' | 'shared' | 'denied'>;
}

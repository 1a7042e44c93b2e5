/** The URLs that the system opens the app with. */
export interface DeepLinks {
  /** Reports the URL that launched the app, if any, and each later one. Returns the unsubscribe function. */
  subscribeToUrls(listener: (url: string) => void): () => void;
}

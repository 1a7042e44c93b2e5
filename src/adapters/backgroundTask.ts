/** Work that the system runs now and then while the app is closed. */
export interface BackgroundTask {
  /** Must be called while the bundle loads: a background launch renders no component. */
  define(task: () => Promise<void>): void;
  register(): Promise<void>;
  unregister(): Promise<void>;
}

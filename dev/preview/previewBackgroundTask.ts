import type { BackgroundTask } from '@src/adapters/backgroundTask';

/** A closed browser tab runs nothing. */
export const previewBackgroundTask: BackgroundTask = {
  define() {},
  async register() {},
  async unregister() {},
};

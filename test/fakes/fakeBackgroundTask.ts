import type { BackgroundTask } from '@src/adapters/backgroundTask';

/** Lets a test run the task as the system would. */
export class FakeBackgroundTask implements BackgroundTask {
  isRegistered = false;
  private task: (() => Promise<void>) | null = null;

  define(task: () => Promise<void>) {
    this.task = task;
  }

  async register() {
    this.isRegistered = true;
  }

  async unregister() {
    this.isRegistered = false;
  }

  async run() {
    if (!this.task) throw new Error('No task is defined');
    await this.task();
  }
}

const FIRST_DELAY_MS = 500;
const MAX_DELAY_MS = 30_000;

/** Doubles with each attempt. The jitter keeps devices from returning to a server all at once. */
function getBackoffDelayMs(attemptIndex: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** attemptIndex, MAX_DELAY_MS) * (0.5 + Math.random() / 2);
}

/** Calls `retryTask` after growing delays, with at most one retry scheduled. */
export class Backoff {
  private attemptCount = 0;
  private timer?: ReturnType<typeof setTimeout>;
  private isStopped = false;

  constructor(private readonly retryTask: () => void) {}

  get isWaiting(): boolean {
    return this.timer !== undefined;
  }

  scheduleRetry(): void {
    if (this.isWaiting || this.isStopped) return;
    this.timer = setTimeout(() => {
      this.timer = undefined;
      this.retryTask();
    }, getBackoffDelayMs(this.attemptCount++));
  }

  resetDelay(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.attemptCount = 0;
  }

  stopRetries(): void {
    this.isStopped = true;
    this.resetDelay();
  }
}

import { RECORDING_STOP_MS } from '@domain/media-limits';
import type { CameraHandle } from '@src/adapters/camera';
import type { PickedMedia } from '@src/adapters/mediaPicker';

/** iOS ignores a stop that precedes the native start, and Android fails one before the first frame. */
const MIN_RECORDING_MS = 1000;
const RETRY_DELAY_MS = 100;
const MAX_ATTEMPT_COUNT = 20;

/** One video recording, which may be ended at any moment, even before it has started. */
export class VideoCapture {
  private decision: 'send' | 'discard' | null = null;
  private startedAtMs: number | null = null;
  private stopTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly camera: CameraHandle) {}

  get elapsedMs(): number {
    return Math.min(Date.now() - (this.startedAtMs ?? Date.now()), RECORDING_STOP_MS);
  }

  get isDiscarded(): boolean {
    return this.decision === 'discard';
  }

  /** Resolves with the video, or with null if it was discarded or ended before it started. */
  async recordVideo(): Promise<PickedMedia | null> {
    for (let attemptCount = 1; this.decision === null; attemptCount += 1) {
      try {
        return await this.runRecording();
      } catch (error) {
        if (this.isDiscarded) break;
        // iOS rejects at once until it has switched to video, and has no event for that.
        if (this.elapsedMs >= MIN_RECORDING_MS || attemptCount === MAX_ATTEMPT_COUNT) throw error;
        this.startedAtMs = null;
        await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
      }
    }
    return null;
  }

  /** The first decision stands. */
  endCapture(decision: 'send' | 'discard'): void {
    if (this.decision) return;
    this.decision = decision;
    if (this.startedAtMs === null) return;
    const delayMs = Math.max(MIN_RECORDING_MS - this.elapsedMs, 0);
    this.stopTimer = setTimeout(() => this.camera.stopRecording(), delayMs);
  }

  private async runRecording(): Promise<PickedMedia | null> {
    this.startedAtMs = Date.now();
    // H.264 plays on every phone, and iOS applies the bitrate only to a named codec.
    const file = await this.camera
      .recordAsync({ maxDuration: RECORDING_STOP_MS / 1000, codec: 'avc1' })
      .finally(() => clearTimeout(this.stopTimer));
    // A release after the 60 s stop changes nothing.
    this.decision ??= 'send';
    if (!file || this.isDiscarded) return null;
    return { kind: 'video', uri: file.uri, width: null, height: null, durationMs: this.elapsedMs };
  }
}

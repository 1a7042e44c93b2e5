import type { Recorder, VoiceRecorder } from '@src/adapters/voiceRecorder';

/** Records a constant level for as long as the clock runs. */
export class FakeVoiceRecorder implements VoiceRecorder {
  isAllowed = true;
  /** Null while the microphone is off. */
  startedAtMs: number | null = null;

  private readonly recorder: Recorder = {
    startRecording: async () => {
      this.startedAtMs = Date.now();
    },
    getStatus: () => ({ durationMs: Date.now() - (this.startedAtMs ?? Date.now()), decibels: -20 }),
    stopRecording: async () => {
      this.startedAtMs = null;
      return 'file:///cache/voice.m4a';
    },
  };

  async requestPermission() {
    return this.isAllowed;
  }

  readonly useRecorder = () => this.recorder;
}

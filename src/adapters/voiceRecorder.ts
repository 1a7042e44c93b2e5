export interface RecorderStatus {
  durationMs: number;
  /** The input level in dBFS: 0 is the loudest. */
  decibels: number;
}

export interface Recorder {
  startRecording(): Promise<void>;
  getStatus(): RecorderStatus;
  /** Releases the microphone and returns the URI of the temporary file. */
  stopRecording(): Promise<string>;
}

/** The microphone, for voice messages. */
export interface VoiceRecorder {
  /** Prompts at most until the user has decided. */
  requestPermission(): Promise<boolean>;
  /** A hook, because the native recorder lives as long as the calling component. */
  useRecorder(): Recorder;
}

import type { ComponentType, Ref } from 'react';

/** The methods of expo-camera's `CameraView` that the app uses. */
export interface CameraHandle {
  takePictureAsync(options: {
    quality: number;
  }): Promise<{ uri: string; width: number; height: number }>;
  /** Resolves when the recording ends: on `stopRecording`, or after `maxDuration` seconds. */
  recordAsync(options: {
    maxDuration: number;
    codec: 'avc1';
  }): Promise<{ uri: string } | undefined>;
  stopRecording(): void;
}

export interface ViewfinderProps {
  ref: Ref<CameraHandle>;
  /** Android binds the camera for one mode at a time. */
  mode: 'picture' | 'video';
  facing: 'back' | 'front';
  isFlashOn: boolean;
  isMuted: boolean;
  /** Called once on iOS, and after each change of `mode` or `facing` on Android. */
  onReady: () => void;
  onError: () => void;
}

/** The in-app camera. Each permission request prompts at most until the user has decided. */
export interface Camera {
  /** Fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
  requestCameraPermission(): Promise<boolean>;
  /** Checks without a prompt, as after a visit to the system's settings. */
  hasCameraPermission(): Promise<boolean>;
  requestMicrophonePermission(): Promise<boolean>;
}

import { useEffect, useImperativeHandle } from 'react';
import { Platform } from 'react-native';

import type { Camera, CameraHandle, ViewfinderProps } from '@src/adapters/camera';

const MODE_SWITCH_MS = 250;
const RECORDING_START_MS = 100;

/**
 * Follows expo-camera's native code (CameraView.swift, ExpoCameraView.kt):
 * - A new `mode` takes effect later. Android then reports ready again; iOS reports ready only once.
 * - Recording before that is rejected on iOS, and never settles on Android.
 * - iOS ignores `stopRecording` until the recording has started.
 * - The native side ends a recording at `maxDuration`.
 */
export class FakeCamera implements Camera {
  isCameraAllowed = true;
  isMicrophoneAllowed = true;
  microphoneRequestCount = 0;
  readonly recordings: { durationMs: number; isMuted: boolean }[] = [];

  private props?: ViewfinderProps;
  private boundMode: ViewfinderProps['mode'] | null = null;
  private activeRecording?: { startedAtMs: number; finishRecording: () => void };

  private readonly handle: CameraHandle = {
    takePictureAsync: async () => {
      if (this.boundMode !== 'picture') throw new Error(`boundMode is ${this.boundMode}`);
      return { uri: 'file:///cache/Camera/photo.jpg', width: 3000, height: 4000 };
    },
    recordAsync: ({ maxDuration }) =>
      new Promise((resolve, reject) => {
        if (this.boundMode === 'video') this.startRecording(maxDuration, resolve);
        else if (Platform.OS === 'ios') reject(new Error('Camera is not ready yet'));
      }),
    stopRecording: () => {
      const { startedAtMs = Infinity, finishRecording } = this.activeRecording ?? {};
      if (Date.now() - startedAtMs >= RECORDING_START_MS) finishRecording?.();
    },
  };

  readonly Viewfinder = createViewfinder(this.handle, {
    updateProps: (props) => (this.props = props),
    bindMode: (mode) => this.bindMode(mode),
  });

  async requestCameraPermission() {
    return this.isCameraAllowed;
  }

  async hasCameraPermission() {
    return this.isCameraAllowed;
  }

  async requestMicrophonePermission() {
    this.microphoneRequestCount += 1;
    return this.isMicrophoneAllowed;
  }

  private bindMode(mode: ViewfinderProps['mode']): void {
    const isFirstBinding = this.boundMode === null;
    this.boundMode = mode;
    if (isFirstBinding || Platform.OS === 'android') this.props?.onReady();
  }

  private startRecording(maxSeconds: number, resolve: (file: { uri: string }) => void): void {
    const startedAtMs = Date.now();
    const finishRecording = () => {
      clearTimeout(timer);
      this.activeRecording = undefined;
      const isMuted = this.props?.isMuted ?? false;
      this.recordings.push({ durationMs: Date.now() - startedAtMs, isMuted });
      resolve({ uri: 'file:///cache/Camera/video.mp4' });
    };
    const timer = setTimeout(finishRecording, maxSeconds * 1000);
    this.activeRecording = { startedAtMs, finishRecording };
  }
}

interface NativeView {
  updateProps(props: ViewfinderProps): void;
  bindMode(mode: ViewfinderProps['mode']): void;
}

function createViewfinder(handle: CameraHandle, nativeView: NativeView) {
  return function Viewfinder(props: ViewfinderProps) {
    const { ref, mode, facing } = props;
    useImperativeHandle(ref, () => handle);
    useEffect(() => void nativeView.updateProps(props));
    useEffect(() => {
      const timer = setTimeout(() => nativeView.bindMode(mode), MODE_SWITCH_MS);
      return () => clearTimeout(timer);
    }, [mode, facing]);
    return null;
  };
}

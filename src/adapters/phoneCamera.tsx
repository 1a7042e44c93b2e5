import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import type { Ref } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, ViewfinderProps } from './camera';

/** In bits per second: a minute is about 23 MB. */
const VIDEO_BITRATE = 3_000_000;

function Viewfinder({ ref, mode, facing, isFlashOn, isMuted, onReady, onError }: ViewfinderProps) {
  return (
    <CameraView
      ref={ref as Ref<CameraView>}
      style={StyleSheet.absoluteFill}
      mode={mode}
      facing={facing}
      flash={isFlashOn ? 'on' : 'off'}
      enableTorch={isFlashOn && mode === 'video'}
      mute={isMuted}
      videoQuality="720p"
      videoBitrate={VIDEO_BITRATE}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const phoneCamera: Camera = {
  Viewfinder,
  requestCameraPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  hasCameraPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
  // On Android even a granted request can start a system activity, which cancels the held shutter.
  requestMicrophonePermission: async () =>
    (await ExpoCamera.getMicrophonePermissionsAsync()).granted ||
    (await ExpoCamera.requestMicrophonePermissionsAsync()).granted,
};

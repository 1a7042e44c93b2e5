import { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { decodeImage, DecoderView } from './qrDecoder/decoderQueue';
import { useStillScanning } from './qrDecoder/useStillScanning';
import type { QrScanner, QrViewfinderProps } from './qrScanner';

const STILL_OPTIONS = { base64: true, quality: 0.6, shutterSound: false };

function IosViewfinder({ onScan, onError }: QrViewfinderProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}

/** expo-camera's Android scanner is Google ML Kit, which the build excludes, so this decodes stills. */
function AndroidViewfinder({ onScan, onError }: QrViewfinderProps) {
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);

  async function captureStill() {
    const still = await cameraRef.current?.takePictureAsync(STILL_OPTIONS);
    if (!still) return undefined;
    new File(still.uri).delete();
    return `data:image/jpeg;base64,${still.base64}`;
  }
  useStillScanning(isReady, captureStill, onScan);

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      pictureSize="1280x960"
      animateShutter={false}
      onCameraReady={() => setIsReady(true)}
      onMountError={onError}
    />
  );
}

export const phoneQrScanner: QrScanner = {
  Viewfinder: Platform.OS === 'ios' ? IosViewfinder : AndroidViewfinder,
  DecoderView,
  decodeImage,
};

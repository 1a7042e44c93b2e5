import { useRef, useState } from 'react';

import type { CameraHandle } from '@src/adapters/camera';
import { decodeImage, DecoderView } from '@src/adapters/qrDecoder/decoderQueue';
import { useStillScanning } from '@src/adapters/qrDecoder/useStillScanning';
import type { QrScanner, QrViewfinderProps } from '@src/adapters/qrScanner';

import { previewCamera } from './previewCamera';

function Viewfinder({ onScan, onError }: QrViewfinderProps) {
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  useStillScanning(
    isReady,
    async () => (await cameraRef.current?.takePictureAsync({ quality: 0.8 }))?.uri,
    onScan,
  );
  return (
    <previewCamera.Viewfinder
      ref={cameraRef}
      mode="picture"
      facing="back"
      isFlashOn={false}
      isMuted
      onReady={() => setIsReady(true)}
      onError={onError}
    />
  );
}

/** The phone's decoder, on stills from the browser's camera. */
export const previewQrScanner: QrScanner = { Viewfinder, DecoderView, decodeImage };

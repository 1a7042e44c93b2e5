import type { ComponentType } from 'react';

export interface QrViewfinderProps {
  /** Called repeatedly while a QR code is in view. */
  onScan: (text: string) => void;
  onError: () => void;
}

/** Reads QR codes on the device. */
export interface QrScanner {
  /** Fills its parent. It needs the camera permission, and a mounted `DecoderView`. */
  Viewfinder: ComponentType<QrViewfinderProps>;
  /** Draws nothing. `decodeImage` settles only while one is mounted. */
  DecoderView: ComponentType;
  /** Resolves with null when the image holds no readable QR code. */
  decodeImage(uri: string): Promise<string | null>;
}

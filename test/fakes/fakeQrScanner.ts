import { useEffect } from 'react';

import type { QrScanner, QrViewfinderProps } from '@src/adapters/qrScanner';

/** Finds `text` in every image and in the camera's view. Null means that there is no QR code. */
export class FakeQrScanner implements QrScanner {
  text: string | null = null;
  readonly Viewfinder = createViewfinder(this);
  readonly DecoderView = () => null;

  async decodeImage() {
    return this.text;
  }
}

function createViewfinder(scanner: FakeQrScanner) {
  return function Viewfinder({ onScan }: QrViewfinderProps) {
    useEffect(() => {
      if (scanner.text) onScan(scanner.text);
    }, [onScan]);
    return null;
  };
}

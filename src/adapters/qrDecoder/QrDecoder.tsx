'use dom';

import type { DOMProps } from 'expo/dom';
import jsQR from 'jsqr';
import { useEffect, useEffectEvent } from 'react';

/** jsqr misses codes that are very large or blurred, which a smaller copy often shows. */
const SCALES = [1, 0.5];

interface Props {
  /** Each new `id` starts a decoding. */
  image: { id: number; dataUri: string } | null;
  onResult: (id: number, text: string | null) => Promise<void>;
  dom?: DOMProps;
}

async function decodeQrCode(dataUri: string): Promise<string | null> {
  const image = Object.assign(new Image(), { src: dataUri });
  await image.decode();
  for (const scale of SCALES) {
    const [width, height] = [Math.ceil(image.width * scale), Math.ceil(image.height * scale)];
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d');
    context?.drawImage(image, 0, 0, width, height);
    const code = context && jsQR(context.getImageData(0, 0, width, height).data, width, height);
    if (code?.data) return code.data;
  }
  return null;
}

/** Runs jsqr in a web view, where a canvas gives an image's pixels, and draws nothing. */
export default function QrDecoder({ image, onResult }: Props) {
  const reportResult = useEffectEvent(onResult);
  const { id, dataUri } = image ?? {};

  useEffect(() => {
    if (id === undefined || dataUri === undefined) return;
    void decodeQrCode(dataUri)
      .catch(() => null)
      .then((text) => reportResult(id, text));
  }, [id, dataUri]);

  return null;
}

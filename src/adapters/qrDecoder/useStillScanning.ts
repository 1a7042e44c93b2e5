import { useEffect, useEffectEvent } from 'react';

import { decodeDataUri } from './decoderQueue';

const STILL_INTERVAL_MS = 300;

/** While `isReady`, decodes one still after another. `captureStill` returns a data URI. */
export function useStillScanning(
  isReady: boolean,
  captureStill: () => Promise<string | undefined>,
  onScan: (text: string) => void,
): void {
  const captureNextStill = useEffectEvent(captureStill);
  const reportScan = useEffectEvent(onScan);

  useEffect(() => {
    if (!isReady) return;
    let isStopped = false;
    let timer = setTimeout(scanStill, STILL_INTERVAL_MS);

    async function scanStill() {
      // A capture fails while the app is in the background; the next one is tried regardless.
      const dataUri = await captureNextStill().catch(() => undefined);
      const text = dataUri && !isStopped ? await decodeDataUri(dataUri) : null;
      if (isStopped) return;
      if (text) reportScan(text);
      timer = setTimeout(scanStill, STILL_INTERVAL_MS);
    }

    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [isReady]);
}

import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { parseInviteLink, type ShareableKey } from '@domain/invitations';
import { useAdapters } from '@src/adapters/AdaptersContext';

/** Turns a scanned or picked QR code into a join key. `onRead` is called once. */
export function useQrReading(onRead: (joinKey: ShareableKey) => void) {
  const { mediaPicker, qrScanner } = useAdapters();
  const [errorKey, setErrorKey] = useState<'notFound' | 'notInvitation' | null>(null);
  const hasReadRef = useRef(false);

  function readText(text: string): void {
    const joinKey = parseInviteLink(text);
    if (!joinKey) {
      setErrorKey('notInvitation');
    } else if (!hasReadRef.current) {
      hasReadRef.current = true;
      onRead(joinKey);
    }
  }

  const photoReading = useMutation({
    async mutationFn() {
      const [photo] = await mediaPicker.pickFromLibrary({ allowsVideos: false, selectionLimit: 1 });
      if (!photo) return;
      const text = await qrScanner.decodeImage(photo.uri);
      if (text) readText(text);
      else setErrorKey('notFound');
    },
    onMutate: () => setErrorKey(null),
    onError: () => setErrorKey('notFound'),
  });

  return {
    errorKey,
    readText,
    readPhoto: () => photoReading.mutate(),
    isReadingPhoto: photoReading.isPending,
  };
}

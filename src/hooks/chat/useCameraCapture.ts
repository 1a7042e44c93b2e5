import { useEffect, useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useAdapters } from '@src/adapters/AdaptersContext';
import type { CameraHandle, ViewfinderProps } from '@src/adapters/camera';
import type { PickedMedia } from '@src/adapters/mediaPicker';
import { VideoCapture } from '@src/lib/camera/videoCapture';
import { showSnackbar } from '@src/ui';

const PHOTO_QUALITY = 0.85;
const PROGRESS_INTERVAL_MS = 100;

/** Drives the viewfinder of `cameraRef`, and passes each photo or video to `onCaptured`. */
export function useCameraCapture(
  cameraRef: RefObject<CameraHandle | null>,
  onCaptured: (file: PickedMedia) => Promise<void>,
) {
  const { t } = useTranslation('chat');
  const { camera } = useAdapters();
  const [mode, setMode] = useState<ViewfinderProps['mode']>('picture');
  const [isReady, setIsReady] = useState(false);
  const [isMuted, setIsMuted] = useState(false);
  const [elapsedMs, setElapsedMs] = useState(0);
  const isBusyRef = useRef(false);
  const videoRef = useRef<VideoCapture>(null);
  const resolveReadyRef = useRef<() => void>(null);

  useEffect(() => {
    if (mode !== 'video') return;
    const interval = setInterval(
      () => setElapsedMs(videoRef.current?.elapsedMs ?? 0),
      PROGRESS_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [mode]);

  useEffect(() => () => videoRef.current?.endCapture('discard'), []);

  /** Android binds the camera again for the new mode, and cannot capture until it reports ready. */
  async function switchMode(nextMode: ViewfinderProps['mode']): Promise<void> {
    setMode(nextMode);
    setElapsedMs(0);
    if (Platform.OS !== 'android') return;
    await new Promise<void>((resolve) => (resolveReadyRef.current = resolve));
  }

  async function runCapture(capture: (handle: CameraHandle) => Promise<void>): Promise<void> {
    if (!isReady || isBusyRef.current || !cameraRef.current) return;
    isBusyRef.current = true;
    await capture(cameraRef.current).catch(() => showSnackbar({ message: t('camera.failed') }));
    isBusyRef.current = false;
  }

  async function capturePhoto(handle: CameraHandle): Promise<void> {
    const { uri, width, height } = await handle.takePictureAsync({ quality: PHOTO_QUALITY });
    await onCaptured({ kind: 'photo', uri, width, height, durationMs: null });
  }

  async function captureVideo(handle: CameraHandle): Promise<void> {
    const video = new VideoCapture(handle);
    videoRef.current = video;
    setIsMuted(!(await camera.requestMicrophonePermission()));
    await switchMode('video');
    try {
      const file = await video.recordVideo();
      if (file) await onCaptured(file);
      else if (!video.isDiscarded) showSnackbar({ message: t('camera.keepHolding') });
    } catch {
      showSnackbar({ message: t('camera.failed') });
    }
    await switchMode('picture');
  }

  return {
    mode,
    isReady,
    /** True once the microphone has been refused. */
    isMuted,
    elapsedMs,
    handleReady() {
      setIsReady(true);
      resolveReadyRef.current?.();
    },
    takePhoto: () => void runCapture(capturePhoto),
    startVideo: () => void runCapture(captureVideo),
    endVideo: (decision: 'send' | 'discard') => videoRef.current?.endCapture(decision),
  };
}

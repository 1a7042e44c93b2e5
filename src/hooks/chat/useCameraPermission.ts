import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '@src/adapters/AdaptersContext';

/** Asks for the camera on mount, and checks again on return from Settings. Null until answered. */
export function useCameraPermission(): boolean | null {
  const { camera } = useAdapters();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    void camera.requestCameraPermission().then(setIsGranted);
  }, [camera]);

  useEffect(() => {
    if (isGranted !== false) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void camera.hasCameraPermission().then(setIsGranted);
    });
    return () => subscription.remove();
  }, [camera, isGranted]);

  return isGranted;
}

import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '@src/adapters/AdaptersContext';

/** Asks for the camera, and checks again on each return to the app. Undefined until answered. */
export function useCameraAccess(): boolean | undefined {
  const { camera } = useAdapters();
  const [isAllowed, setIsAllowed] = useState<boolean>();

  useEffect(() => {
    void camera.requestCameraPermission().then(setIsAllowed);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void camera.hasCameraPermission().then(setIsAllowed);
    });
    return () => subscription.remove();
  }, [camera]);

  return isAllowed;
}

import type { Network } from '@src/adapters/network';

export function createPreviewNetwork(apiUrl: string): Network {
  return {
    apiUrl,
    openSocket: (url) => new WebSocket(url),
    subscribeToDeviceEvents(listener) {
      const controller = new AbortController();
      const options = { signal: controller.signal };
      window.addEventListener('online', () => listener('online'), options);
      window.addEventListener('offline', () => listener('offline'), options);
      document.addEventListener(
        'visibilitychange',
        () => document.hidden || listener('foreground'),
        options,
      );
      return () => controller.abort();
    },
  };
}

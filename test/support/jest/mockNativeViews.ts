/** Mocks of the native views and players that jest-expo's presets do not cover. */

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList 2.0.2's jestSetup.js also replaces FlashList with an export that does not exist, so
// only its measurements are repeated here. These sizes render the first 45 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 30 }),
  };
});

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: jest.requireActual('react-native').Pressable,
}));

jest.mock('expo-font', () => ({
  isLoaded: () => true,
  loadAsync: async () => {},
  useFonts: () => [true, null],
}));

jest.mock('expo-image', () => {
  const { createElement } = jest.requireActual<typeof import('react')>('react');
  const Image = (props: object) => createElement('Image', props);
  return {
    Image: Object.assign(Image, {
      prefetch: jest.fn(async () => true),
      clearDiskCache: jest.fn(async () => true),
      clearMemoryCache: jest.fn(async () => true),
    }),
  };
});

function mockCreatePlayer() {
  return {
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(async () => {}),
    replace: jest.fn(),
    replaceAsync: jest.fn(async () => {}),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
}

jest.mock('expo-video', () => {
  const { useState } = jest.requireActual<typeof import('react')>('react');
  return {
    VideoView: 'VideoView',
    useVideoPlayer: jest.fn(() => useState(mockCreatePlayer)[0]),
  };
});

jest.mock('expo-audio', () => {
  const { useState } = jest.requireActual<typeof import('react')>('react');
  const status = { isLoaded: true, playing: false, currentTime: 0, duration: 0 };
  return {
    setAudioModeAsync: jest.fn(async () => {}),
    useAudioPlayer: jest.fn(() => useState(mockCreatePlayer)[0]),
    useAudioPlayerStatus: jest.fn(() => status),
  };
});

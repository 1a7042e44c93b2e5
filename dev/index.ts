import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createPhoneAdapters } from '@src/adapters/phoneAdapters';
import { createApp } from '@src/createApp';

import { fakeBilling } from './fakeBilling';
import { createPreviewAdapters } from './preview/previewAdapters';
import { TestLogins } from './TestLogins';

const DEV_SERVER_PORT = 3000;

/** Defaults to the host that serves the bundle, so that a phone on the same network needs no setting. */
function getApiUrl(bundleHost = 'localhost'): string {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${bundleHost}:${DEV_SERVER_PORT}`;
}

const adapters =
  Platform.OS === 'web'
    ? createPreviewAdapters(localStorage.getItem('kinyard.apiUrl') ?? getApiUrl(location.hostname))
    : createPhoneAdapters(getApiUrl(Constants.expoConfig?.hostUri?.split(':')[0]));

registerRootComponent(
  createApp({ ...adapters, billing: fakeBilling, SignInAccessory: TestLogins }),
);

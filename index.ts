import { registerRootComponent } from 'expo';

import { createPhoneAdapters } from '@src/adapters/phoneAdapters';
import { createApp } from '@src/createApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl)
  throw new Error("EXPO_PUBLIC_API_URL must be set to the server's address at build time");

registerRootComponent(createApp(createPhoneAdapters(apiUrl.replace(/\/+$/, ''))));

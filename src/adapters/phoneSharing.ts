import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { Sharing } from './sharing';

const ANDROID_11_API_LEVEL = 30;

export const phoneSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

  async saveToLibrary(uri) {
    // Older versions need the external storage permission, which the app does not ask for here.
    if (Platform.OS === 'android' && Platform.Version < ANDROID_11_API_LEVEL) {
      await shareAsync(uri);
      return 'shared';
    }
    // Loaded on use, since the package binds its native module when it is imported.
    const { Asset, requestPermissionsAsync } = await import('expo-media-library');
    if (Platform.OS === 'ios') {
      const isWriteOnly = true;
      const { granted } = await requestPermissionsAsync(isWriteOnly);
      if (!granted) return 'denied';
    }
    await Asset.create(uri);
    return 'saved';
  },
};

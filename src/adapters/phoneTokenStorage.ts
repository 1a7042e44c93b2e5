import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

import type { Tokens } from '@src/lib/api/generated';

import type { TokenStorage } from './tokenStorage';

const STORAGE_KEY = 'kinyard.tokens';
/** The background task reads the tokens while the phone is locked. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain outlives the app. This file does not, so a reinstalled app starts signed out. */
const getInstallationMarker = () => new File(Paths.document, 'installation');

export const phoneTokenStorage: TokenStorage = {
  async readTokens() {
    if (!getInstallationMarker().exists) return null;
    const text = await SecureStore.getItemAsync(STORAGE_KEY, OPTIONS);
    return text === null ? null : (JSON.parse(text) as Tokens);
  },

  async writeTokens(tokens) {
    if (!tokens) return SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS);
    await SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(tokens), OPTIONS);
    const marker = getInstallationMarker();
    if (!marker.exists) marker.create();
  },
};
